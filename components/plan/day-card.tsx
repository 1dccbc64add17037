import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { findProgramSession } from '@/content/winter-program';
import type { PlanDay } from '@/db/records';
import { useDateFormatter } from '@/hooks/use-language';
import type { LocalDate } from '@/lib/dates/local-date';
import { DEFAULT_SESSION_TIME } from '@/lib/plan/plan-rules';

const TYPE_ICONS = {
  session: 'horseshoe',
  rest: 'weather-night',
  riding: 'horse-human',
  empty: 'plus',
} satisfies Record<string, IconName>;

function describeSession(day: PlanDay, t: TFunction): string {
  const programSession = findProgramSession(day.programSessionId);
  const content = programSession
    ? t(programSession.titleKey)
    : t('units.exercises', { count: day.items.length });
  return `${day.time ?? DEFAULT_SESSION_TIME} · ${content}`;
}

interface DayCardProps {
  date: LocalDate;
  day: PlanDay | undefined;
  isToday: boolean;
  isLogged: boolean;
  onPress: () => void;
}

export function DayCard({ date, day, isToday, isLogged, onPress }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const dateLabel = formatDate(date, 'shortWeekdayDayMonth');
  const type = day?.type ?? 'empty';
  const typeLabel = t(`plan.types.${type}`);
  const details = day?.type === 'session' ? describeSession(day, t) : null;
  const spokenParts = [dateLabel, typeLabel, details, isLogged && t('common.done')];

  return (
    <PressableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      highlighted={isToday}
      onPress={onPress}
      style={styles.card}
    >
      <View style={layout.tightRow}>
        <AppText variant="label" color={isToday ? 'accent' : 'secondaryText'} style={layout.fill}>
          {dateLabel}
        </AppText>
        {isLogged && <Icon name="check-circle" size={20} color="success" />}
      </View>
      <View style={layout.tightRow}>
        <Icon name={TYPE_ICONS[type]} size={22} color={day ? 'accent' : 'secondaryText'} />
        <AppText
          variant={day ? 'strong' : 'body'}
          color={day ? 'text' : 'secondaryText'}
          style={layout.fill}
        >
          {typeLabel}
        </AppText>
      </View>
      {details !== null && (
        <AppText variant="footnote" color="secondaryText">
          {details}
        </AppText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 100, gap: SPACING.xs },
});
