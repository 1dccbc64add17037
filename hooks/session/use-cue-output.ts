import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLayoutEffect, useRef } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import type { Cue } from '@/lib/sound/cue';
import { createCuePlayer, type CuePlayer } from '@/lib/sound/cue-player';

/** Returns a function that sounds and vibrates a cue. The players are released on unmount. */
export function useCueOutput(): (cue: Cue) => void {
  const { audio } = useRuntime().services;
  const language = useLanguage();
  const [ttsEnabled] = useSetting('ttsEnabled');
  const playerRef = useRef<CuePlayer | null>(null);

  // A layout effect, so that the player exists before a child's effect emits the first cue.
  useLayoutEffect(() => {
    const player = createCuePlayer(audio);
    playerRef.current = player;
    return () => {
      playerRef.current = null;
      player.release();
    };
  }, [audio]);

  return function outputCue(cue) {
    playerRef.current?.playCue(cue, ttsEnabled ? language : null);
    if (cue.vibrate) {
      notificationAsync(NotificationFeedbackType.Success).catch((error) =>
        console.warn('Haptic feedback failed', error),
      );
    }
  };
}
