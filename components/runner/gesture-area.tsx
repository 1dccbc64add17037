import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import type { RunnerAction } from '@/lib/runner/runner-machine';

interface GestureAreaProps {
  isEnabled: boolean;
  dispatch: (action: RunnerAction) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While enabled, a tap counts a rep and a long press finishes the step. Nested controls take precedence. */
export function GestureArea({
  isEnabled,
  dispatch,
  style,
  children,
}: GestureAreaProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      onPress={isEnabled ? () => dispatch('countRep') : undefined}
      onLongPress={isEnabled ? () => dispatch('completeStep') : undefined}
      style={style}
    >
      {children}
    </Pressable>
  );
}
