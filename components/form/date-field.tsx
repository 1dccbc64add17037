import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioChips } from '@/components/ui/chip-group';
import { useDateFormatter } from '@/hooks/use-language';
import { getWeekStart, listWeekDates } from '@/lib/dates/local-date';

import { PickerField, type PickerProps } from './picker-field';
import { WeekStepper } from './week-stepper';

/** Shows one week at a time, because the days of a month grid are too small for a gloved thumb. */
function DatePicker({ value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [weekStart, setWeekStart] = useState(getWeekStart(value));
  const options = listWeekDates(weekStart).map((date) => ({
    value: date,
    label: formatDate(date, 'shortWeekdayDayMonth'),
  }));
  return (
    <>
      <WeekStepper weekStart={weekStart} onChange={setWeekStart} />
      <RadioChips
        label={t('log.date')}
        options={options}
        value={value}
        onChange={onChange}
        minChipWidth="48%"
      />
    </>
  );
}

/** Edits a LocalDate. */
export function DateField(props: PickerProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      label={t('log.date')}
      valueText={formatDate(props.value, 'full')}
      renderPicker={(pickerProps) => <DatePicker {...pickerProps} />}
    />
  );
}
