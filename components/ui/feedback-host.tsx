import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { layout } from '@/constants/layout';
import { useRuntime } from '@/hooks/use-runtime';

import { AppDialog } from './app-dialog';
import { AppText } from './app-text';
import { Button } from './button';

const TOAST_DURATION_MS = 3500;

/** Renders the dialog and the toast requested through `useFeedback`. */
export function FeedbackHost(): ReactElement {
  const { dialog, toast, setToast } = useStore(useRuntime().feedbackStore);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      {dialog && (
        <AppDialog
          title={dialog.title}
          onDismiss={() => dialog.close(null)}
          footer={
            <Button
              label={dialog.dismissLabel}
              variant="plain"
              onPress={() => dialog.close(null)}
            />
          }
        >
          <AppText>{dialog.message}</AppText>
          <View style={layout.stack}>
            {dialog.choices.map(({ value, label, isDestructive }) => (
              <Button
                key={value}
                label={label}
                variant={isDestructive ? 'danger' : 'secondary'}
                onPress={() => dialog.close(value)}
              />
            ))}
          </View>
        </AppDialog>
      )}
      {toast !== null && (
        <Snackbar
          key={toast}
          visible
          duration={TOAST_DURATION_MS}
          wrapperStyle={styles.toast}
          onDismiss={() => setToast(null)}
        >
          {toast}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a pinned footer.
  toast: { bottom: 136, pointerEvents: 'none' },
});
