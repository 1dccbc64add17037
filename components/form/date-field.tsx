import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-language';
import type { LocalDate } from '@/lib/dates/local-date';

import { DatePickerDialog } from './date-picker-dialog';
import { PickerButton } from './picker-button';

interface DateFieldProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  disabled?: boolean;
}

export function DateField({ value, onChange, disabled }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="calendar-outline"
        label={t('log.date')}
        valueText={formatDate(value, 'full')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          initialDate={value}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
