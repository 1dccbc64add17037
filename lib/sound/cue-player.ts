import { TONES } from '@/assets/sounds/tones';
import { getVoiceClips } from '@/assets/sounds/voice-clips';
import type { Language } from '@/lib/i18n/languages';

import type { AudioService, ClipPlayer } from './audio-service';
import type { SoundClip } from './clips';
import type { Cue } from './cue';

/** Added to a clip's duration to cover the time that a player takes to load it. */
const CLIP_GAP_MS = 100;

type Channel = 'tone' | 'voice';

interface QueuedClip {
  channel: Channel;
  clip: SoundClip;
}

export interface CuePlayer {
  /** Interrupts the previous cue. A `language` of `null` omits the speech. Never throws. */
  playCue(cue: Cue, language: Language | null): void;
  release(): void;
}

function reportAudioError(error: unknown): void {
  console.warn('Audio call failed', error);
}

function tryAudioCall(call: () => void): void {
  try {
    call();
  } catch (error) {
    reportAudioError(error);
  }
}

function listClips({ tone, speech }: Cue, language: Language | null): QueuedClip[] {
  const clips: QueuedClip[] = tone ? [{ channel: 'tone', clip: TONES[tone] }] : [];
  if (language) {
    const voiceClips = getVoiceClips(language);
    for (const id of speech) clips.push({ channel: 'voice', clip: voiceClips[id] });
  }
  return clips;
}

/** Plays clips one at a time on two reused players, since Android goes silent near 40 players. */
export function createCuePlayer(audio: AudioService): CuePlayer {
  const players: Partial<Record<Channel, ClipPlayer>> = {};
  let activePlayer: ClipPlayer | undefined;
  let queue: QueuedClip[] = [];
  let nextClipTimeout: ReturnType<typeof setTimeout> | undefined;
  let isAudioModeSet = false;

  function playNextClip(): void {
    activePlayer = undefined;
    const next = queue.shift();
    if (!next) return;
    tryAudioCall(() => {
      activePlayer = players[next.channel] ??= audio.createPlayer({ keepAudioSessionActive: true });
      // replace() starts playback by itself unless the player is paused.
      activePlayer.pause();
      activePlayer.replace(next.clip.source);
      activePlayer.play();
    });
    nextClipTimeout = setTimeout(playNextClip, next.clip.durationMs + CLIP_GAP_MS);
  }

  function stopPlayback(): void {
    clearTimeout(nextClipTimeout);
    queue = [];
    tryAudioCall(() => activePlayer?.pause());
  }

  // Playback waits for this call: the default mode obeys the mute switch and pauses other audio.
  void audio
    .setAudioMode({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
    .catch(reportAudioError)
    .then(() => {
      isAudioModeSet = true;
      playNextClip();
    });

  return {
    playCue(cue, language) {
      stopPlayback();
      queue = listClips(cue, language);
      if (isAudioModeSet) playNextClip();
    },
    release() {
      stopPlayback();
      for (const player of Object.values(players)) {
        // remove() unregisters the player, and release() frees it.
        tryAudioCall(() => player.remove());
        tryAudioCall(() => player.release());
      }
    },
  };
}
