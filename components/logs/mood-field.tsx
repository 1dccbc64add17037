import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/form/field-error';
import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { MOODS } from '@/db/column-types';
import type { LogForm } from '@/hooks/logs/use-log-form';
import { createStylesHook } from '@/hooks/use-theme';
import { formatMood } from '@/lib/i18n/record-texts';

import { MOOD_ICONS } from './mood-icons';

export function MoodField({ control }: Pick<LogForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'mood' });

  return (
    <Section title={t('log.mood')} note={t('common.required')}>
      <View role="radiogroup" aria-label={t('log.mood')} style={styles.options}>
        {MOODS.map((mood) => {
          const isChecked = field.value === mood;
          const color = isChecked ? 'onAccent' : 'secondaryText';
          return (
            <PressableCard
              key={mood}
              role="radio"
              aria-label={formatMood(mood, t)}
              aria-checked={isChecked}
              disabled={field.disabled}
              onPress={() => field.onChange(mood)}
              style={[styles.option, isChecked && styles.checked]}
            >
              <Icon name={MOOD_ICONS[mood]} size={34} color={color} />
              <AppText variant="micro" color={color}>
                {t(`moods.${mood}`)}
              </AppText>
            </PressableCard>
          );
        })}
      </View>
      <FieldError messageKey={fieldState.error?.message} />
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
