import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioChips } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { PickerField, type PickerProps } from './picker-field';

function listTwoDigitValues(valueCount: number, increment: number): string[] {
  return Array.from({ length: valueCount }, (_, index) =>
    String(index * increment).padStart(2, '0'),
  );
}

const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(12, 5);

interface TimePartProps extends PickerProps {
  label: string;
  values: readonly string[];
}

function TimePart({ label, values, value, onChange }: TimePartProps): ReactElement {
  // A logged time can lie between the five-minute values, and is then offered too.
  const options = [...new Set([...values, value])]
    .sort()
    .map((part) => ({ value: part, label: part }));
  return (
    <Section title={label}>
      <RadioChips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        minChipWidth={MIN_TOUCH_SIZE}
      />
    </Section>
  );
}

function TimePicker({ value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [hour, minute] = value.split(':');
  return (
    <>
      <TimePart
        label={t('units.hour')}
        values={HOURS}
        value={hour}
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      <TimePart
        label={t('units.minute')}
        values={MINUTES}
        value={minute}
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </>
  );
}

/** Edits a LocalTime. `valueText` is shown instead of the value. */
export function TimeField({
  valueText,
  ...props
}: PickerProps & { valueText?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      icon="clock-outline"
      label={t('log.time')}
      valueText={valueText ?? props.value}
      renderPicker={(pickerProps) => <TimePicker {...pickerProps} />}
    />
  );
}
