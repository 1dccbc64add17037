import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import type { GoalId } from '@/content/types';

export function GoalTags({ goals }: { goals: readonly GoalId[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {goals.map((goal) => (
        <Tag key={goal} label={t(`goals.${goal}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
