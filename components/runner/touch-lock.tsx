import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/constants/layout';
import { PINNED_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

const TRACK_WIDTH = 288;
const HANDLE_SIZE = 72;
const MAX_OFFSET = TRACK_WIDTH - HANDLE_SIZE;
const UNLOCK_OFFSET = MAX_OFFSET * 0.9;

/** Blocks every touch, and Android's back button, until the handle is slid across its track. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [startX, setStartX] = useState(0);
  const [offset, setOffset] = useState(0);

  function moveHandle(event: GestureResponderEvent): void {
    setOffset(Math.min(MAX_OFFSET, Math.max(0, event.nativeEvent.pageX - startX)));
  }

  function releaseHandle(): void {
    if (offset >= UNLOCK_OFFSET) onUnlock();
    else setOffset(0);
  }

  return (
    <Modal transparent aria-label={t('runner.lock')} onRequestClose={() => setOffset(0)}>
      <View style={styles.overlay}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.xxl }]}>
          <View style={styles.track}>
            <AppText
              variant="strong"
              centered
              maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
              style={styles.label}
            >
              {t('runner.unlock')}
            </AppText>
            <View
              accessible
              role="button"
              aria-label={t('runner.unlock')}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={onUnlock}
              onStartShouldSetResponder={() => true}
              onResponderGrant={(event) => setStartX(event.nativeEvent.pageX)}
              onResponderMove={moveHandle}
              onResponderRelease={releaseHandle}
              onResponderTerminationRequest={() => false}
              onResponderTerminate={() => setOffset(0)}
              style={[layout.center, styles.handle, { transform: [{ translateX: offset }] }]}
            >
              <Icon name="chevron-double-right" size={32} color="onAccent" />
            </View>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.lockOverlay },
  sheet: { alignItems: 'center', paddingTop: SPACING.xxl, backgroundColor: colors.page },
  track: {
    width: TRACK_WIDTH,
    height: HANDLE_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  label: { marginLeft: HANDLE_SIZE, paddingHorizontal: SPACING.md },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));
