import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryBoundary } from '@/components/ui/query-boundary';
import { SPACING } from '@/constants/theme';
import type { PlanDay } from '@/db/records';
import { useCalendarQuery } from '@/hooks/use-database-queries';
import { useToday } from '@/hooks/use-today';
import { getWeekRange, listWeekDates, type LocalDate } from '@/lib/dates/local-date';

import { DayCard } from './day-card';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

interface WeekGridProps {
  horseId: string;
  weekStart: LocalDate;
  onSelectDay: (date: LocalDate, day: PlanDay | undefined) => void;
}

/** Monday to Sunday in two columns, since seven would be narrower than a gloved thumb. */
export function WeekGrid({ horseId, weekStart, onSelectDay }: WeekGridProps): ReactElement {
  const today = useToday();
  const query = useCalendarQuery(horseId, getWeekRange(weekStart));
  const cellWidth = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <QueryBoundary query={query}>
      {({ planDays, loggedDates }) => (
        <View style={styles.grid}>
          {listWeekDates(weekStart).map((date) => {
            const day = planDays.find((planDay) => planDay.date === date);
            return (
              <View key={date} style={[styles.cell, { width: cellWidth }]}>
                <DayCard
                  date={date}
                  day={day}
                  isToday={date === today}
                  isLogged={loggedDates.includes(date)}
                  onPress={() => onSelectDay(date, day)}
                />
              </View>
            );
          })}
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
