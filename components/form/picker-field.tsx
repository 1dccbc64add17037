import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppDialog } from '@/components/ui/app-dialog';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export interface PickerProps {
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}

interface PickerFieldProps extends PickerProps {
  icon: IconName;
  label: string;
  valueText: string;
  renderPicker: (props: PickerProps) => ReactNode;
}

/** Looks like an input and opens a picker in a dialog. `onChange` is called on OK only. */
export function PickerField({
  icon,
  label,
  valueText,
  value,
  onChange,
  disabled,
  renderPicker,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  /** `null` while the dialog is closed. */
  const [draft, setDraft] = useState<string | null>(null);

  function confirmValue(newValue: string): void {
    onChange(newValue);
    setDraft(null);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        disabled={disabled}
        onPress={() => setDraft(value)}
        style={[layout.tightRow, styles.field]}
      >
        <Icon name={icon} size={22} />
        <AppText style={layout.shrink}>{valueText}</AppText>
      </Touchable>
      {draft !== null && (
        <AppDialog
          title={label}
          onDismiss={() => setDraft(null)}
          footer={
            <View style={layout.wrap}>
              <Button
                label={t('common.cancel')}
                variant="secondary"
                style={styles.action}
                onPress={() => setDraft(null)}
              />
              <Button
                label={t('common.ok')}
                style={styles.action}
                onPress={() => confirmValue(draft)}
              />
            </View>
          }
        >
          {renderPicker({ value: draft, onChange: setDraft })}
        </AppDialog>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  action: { flexGrow: 1, minWidth: 120 },
}));
