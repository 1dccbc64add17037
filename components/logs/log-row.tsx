import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowLabel } from '@/components/ui/row-label';
import { layout } from '@/constants/layout';
import type { SessionLog } from '@/db/records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormatter } from '@/hooks/use-language';
import { formatLogItems, formatMood } from '@/lib/i18n/record-texts';
import { toDurationMinutes } from '@/lib/logs/log-form';

import { MOOD_ICONS } from './mood-icons';

function LogCard({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDate = useDateFormatter();
  const date = formatDate(log.localDate, 'full');
  const duration = t('units.minutes', { minutes: toDurationMinutes(log.durationSec) });
  const exercises = formatLogItems(log.items, t);
  const timing = `${log.localTime} · ${duration}`;
  const spokenParts = [formatMood(log.mood, t), date, timing, exercises, log.notes];

  return (
    <PressableCard
      aria-label={spokenParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('LogEntry', { logId: log.id })}
    >
      <View style={layout.row}>
        <View style={styles.mood}>
          <Icon name={MOOD_ICONS[log.mood]} size={28} color="accent" />
          <AppText variant="caption" color="accent">
            {t(`moods.${log.mood}`)}
          </AppText>
        </View>
        <RowLabel label={date} hint={timing} />
        <Icon name="chevron-right" />
      </View>
      {exercises !== '' && <AppText variant="footnote">{exercises}</AppText>}
      {log.notes !== null && (
        <View style={layout.tightRow}>
          <Icon name="note-text-outline" size={18} />
          <AppText variant="footnote" color="secondaryText" numberOfLines={2} style={layout.fill}>
            {log.notes}
          </AppText>
        </View>
      )}
    </PressableCard>
  );
}

// A refetch creates new objects for every log that changed position, so rows compare by value.
export const LogRow = memo(
  LogCard,
  (previous, next) => replaceEqualDeep(previous.log, next.log) === previous.log,
);

const styles = StyleSheet.create({
  mood: { minWidth: 56, alignItems: 'center' },
});
