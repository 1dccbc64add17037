import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';

import { usePickerLocale } from '@/hooks/use-picker-locale';
import { useToday } from '@/hooks/use-today';
import { toInstant, toLocalDate, type LocalDate } from '@/lib/dates/local-date';

interface DatePickerDialogProps {
  initialDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onClose: () => void;
}

/** Offers today and earlier dates. */
export function DatePickerDialog({
  initialDate,
  onConfirm,
  onClose,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const locale = usePickerLocale();
  const today = useToday();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale}
      startWeekOnMonday
      inputEnabled={false}
      animationType="none"
      label={t('log.date')}
      saveLabel={t('common.ok')}
      date={toInstant(initialDate)}
      validRange={{ endDate: toInstant(today, '23:59') }}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) onConfirm(toLocalDate(date));
        onClose();
      }}
    />
  );
}
