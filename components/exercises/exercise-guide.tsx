import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Deferred } from '@/components/ui/deferred';
import { IconRow } from '@/components/ui/icon-row';
import { Section, TextSection } from '@/components/ui/section';
import { layout } from '@/constants/layout';
import { PINNED_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import type { Exercise } from '@/content/types';
import { createStylesHook } from '@/hooks/use-theme';

/** The numbered steps, setting note and stop signs of an exercise. */
export const ExerciseGuide = memo(function ExerciseGuide({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Section title={t('exercise.steps')}>
        {exercise.stepKeys.map((stepKey, index) => (
          <View key={stepKey} style={styles.step}>
            <View style={[layout.center, styles.disc]}>
              <AppText
                variant="caption"
                color="onAccent"
                maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
              >
                {index + 1}
              </AppText>
            </View>
            <AppText style={layout.fill}>{t(stepKey)}</AppText>
          </View>
        ))}
      </Section>
      <Deferred>
        <TextSection title={t('exercise.oneRep')} text={t(exercise.repMeaningKey)} />
        <TextSection title={t('exercise.settingNote')} text={t(exercise.settingNoteKey)} />
        <Section title={t('exercise.stopSigns')}>
          <View style={styles.caution}>
            {exercise.stopSignKeys.map((stopSignKey) => (
              <IconRow
                key={stopSignKey}
                icon="hand-back-right-outline"
                iconColor="warning"
                text={t(stopSignKey)}
              />
            ))}
            <AppText variant="label" color="warning">
              {t('exercise.stopAdvice')}
            </AppText>
          </View>
        </Section>
      </Deferred>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: 10 },
  disc: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.accentFill },
  caution: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderLeftWidth: 3,
    borderLeftColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
}));
