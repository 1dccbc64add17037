import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { layout } from '@/constants/layout';
import type { GoalId } from '@/content/types';
import { useLanguage } from '@/hooks/use-language';
import { formatNumber } from '@/lib/i18n/formats';
import type { GoalSummary } from '@/lib/progress/progress-rules';

export function GoalSummaryCard({
  goal,
  summary,
}: {
  goal: GoalId;
  summary: GoalSummary;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sessionCount, repCount, averageMood } = summary;
  const title = t(`goals.${goal}`);
  const metrics = [
    { label: t('progress.sessions'), value: formatNumber(sessionCount, language) },
    { label: t('progress.reps'), value: formatNumber(repCount, language) },
    {
      label: t('progress.averageMood'),
      value: averageMood === null ? '—' : formatNumber(averageMood, language, 1),
    },
  ];
  const description = metrics.map(({ label, value }) => `${label}: ${value}`).join(', ');

  return (
    <Card accessible role="group" aria-label={`${title}. ${description}`}>
      <AppText variant="strong">{title}</AppText>
      <View style={layout.wrap}>
        {metrics.map(({ label, value }) => (
          <View key={label} style={styles.metric}>
            <AppText variant="headline" color="accent">
              {value}
            </AppText>
            <AppText variant="footnote" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
});
