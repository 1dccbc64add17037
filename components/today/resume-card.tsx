import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { layout } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnfinishedSessionQuery } from '@/hooks/use-database-queries';
import { createStylesHook } from '@/hooks/use-theme';

/** Renders nothing unless the horse has an unfinished session. */
export function ResumeCard({ horseId }: { horseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { data: session } = useUnfinishedSessionQuery(horseId);
  if (!session) return null;

  const position = { number: session.stepIndex + 1, total: session.steps.length };
  return (
    <View style={styles.card}>
      <View style={layout.tightRow}>
        <View style={styles.liveIndicator} />
        <AppText variant="label" color="onAccent" style={layout.fill}>
          {t('resume.title')}
        </AppText>
      </View>
      <AppText variant="title" color="onAccent">
        {session.isAwaitingLog ? t('resume.awaitingLog') : t('runner.position', position)}
      </AppText>
      <Button
        label={t('resume.action')}
        icon="play"
        variant="secondary"
        onPress={() => navigation.navigate('Session', { horseId, isNew: false })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.large,
    backgroundColor: colors.accentFill,
  },
  liveIndicator: {
    width: 9,
    height: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.liveIndicator,
  },
}));
