import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { layout } from '@/constants/layout';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollContent({ ref, children }: ScrollContentProps): ReactElement {
  return (
    // Focusable, so that a hardware keyboard can scroll content that has no controls.
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
    >
      {children}
    </ScrollView>
  );
}
