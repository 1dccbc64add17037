import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalTime } from '@/lib/dates/local-date';

import { PickerButton } from './picker-button';
import { TimePickerDialog } from './time-picker-dialog';

interface TimeFieldProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
  /** Shown instead of `value`. */
  valueText?: string;
  disabled?: boolean;
}

export function TimeField({
  value,
  onChange,
  valueText = value,
  disabled,
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="clock-outline"
        label={t('log.time')}
        valueText={valueText}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerDialog
          initialTime={value}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
