import type { AudioMode, AudioPlayer, AudioPlayerOptions } from 'expo-audio';

export type ClipPlayer = Pick<AudioPlayer, 'replace' | 'play' | 'pause' | 'remove' | 'release'>;

/** The part of expo-audio that the app uses. */
export interface AudioService {
  setAudioMode(mode: Partial<AudioMode>): Promise<void>;
  createPlayer(options: AudioPlayerOptions): ClipPlayer;
}
