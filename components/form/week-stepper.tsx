import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { useDateFormatter } from '@/hooks/use-language';
import { addLocalWeeks, getWeekNumber, getWeekRange, type LocalDate } from '@/lib/dates/local-date';

interface WeekStepperProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

export function WeekStepper({ weekStart, onChange }: WeekStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { start, end } = getWeekRange(weekStart);
  return (
    <View style={layout.tightRow}>
      <IconButton
        outlined
        icon="chevron-left"
        label={t('plan.previousWeek')}
        onPress={() => onChange(addLocalWeeks(weekStart, -1))}
      />
      <View aria-live="polite" style={layout.fill}>
        <AppText variant="title" centered>
          {t('units.week', { number: getWeekNumber(weekStart) })}
        </AppText>
        <AppText variant="footnote" color="secondaryText" centered>
          {`${formatDate(start, 'dayMonth')} – ${formatDate(end, 'dayMonthYear')}`}
        </AppText>
      </View>
      <IconButton
        outlined
        icon="chevron-right"
        label={t('plan.nextWeek')}
        onPress={() => onChange(addLocalWeeks(weekStart, 1))}
      />
    </View>
  );
}
