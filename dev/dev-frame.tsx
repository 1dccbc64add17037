import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_DESKTOP_WIDTH = 760;

interface DevFrameProps {
  renderPanel: () => ReactNode;
  children: ReactNode;
}

/** On a desktop, frames the app beside the panel. On a phone, a handle at the left edge opens it. */
export function DevFrame({ renderPanel, children }: DevFrameProps): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={[styles.fill, isDesktop && styles.desktop]}>
      <View role="main" style={isDesktop ? styles.phone : styles.fill}>
        {children}
      </View>
      {(isDesktop || isPanelOpen) && (
        <View role="complementary" style={isDesktop ? styles.sidePanel : StyleSheet.absoluteFill}>
          {renderPanel()}
        </View>
      )}
      {!isDesktop && (
        <Pressable
          role="button"
          aria-label="Developer panel"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: '#334155',
  },
  phone: { ...PHONE_SIZE, maxHeight: '100%', overflow: 'hidden', borderRadius: 24 },
  sidePanel: { width: 300, maxHeight: '100%', overflow: 'hidden', borderRadius: 12 },
  handle: {
    position: 'absolute',
    top: '42%',
    width: 12,
    height: 56,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: 'rgba(100, 116, 139, 0.35)',
  },
});
