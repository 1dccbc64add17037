import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { AppDialog } from '@/components/ui/app-dialog';
import { Button } from '@/components/ui/button';
import { layout } from '@/constants/layout';
import { usePickerLocale } from '@/hooks/use-picker-locale';
import { joinLocalTime, splitLocalTime, type LocalTime } from '@/lib/dates/local-date';

interface TimePickerDialogProps {
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
  onClose: () => void;
}

/** Wraps the bare picker, because the library's own modal has untranslatable accessible names. */
export function TimePickerDialog({
  initialTime,
  onConfirm,
  onClose,
}: TimePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const locale = usePickerLocale();
  const [time, setTime] = useState(splitLocalTime(initialTime));
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');

  function confirmTime(): void {
    onConfirm(joinLocalTime(time));
    onClose();
  }

  return (
    <AppDialog title={t('log.time')} onDismiss={onClose}>
      <TimePicker
        {...time}
        locale={locale}
        inputType="picker"
        use24HourClock
        focused={focusedPart}
        onFocusInput={setFocusedPart}
        onChange={({ hours, minutes, focused }) => {
          // The dial reports midnight as hour 24.
          setTime({ hours: hours % 24, minutes });
          if (focused) setFocusedPart(focused);
        }}
      />
      <View style={layout.tightRow}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          style={layout.fill}
          onPress={onClose}
        />
        <Button label={t('common.ok')} style={layout.fill} onPress={confirmTime} />
      </View>
    </AppDialog>
  );
}
