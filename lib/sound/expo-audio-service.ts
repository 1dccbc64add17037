import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioService } from './audio-service';

export const expoAudioService: AudioService = {
  setAudioMode: (mode) => setAudioModeAsync(mode),
  createPlayer: (options) => createAudioPlayer(null, options),
};
