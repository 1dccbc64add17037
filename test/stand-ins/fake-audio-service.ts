/** Records each `play()` with its clip, its time and the audio mode in force. */
export function createFakeAudioService() {
  const audio = {
    mode: null,
    playbacks: [],
    livePlayerCount: 0,
    maxLivePlayerCount: 0,
    failsPlayback: false,

    async setAudioMode(mode) {
      await Promise.resolve();
      audio.mode = mode;
    },

    createPlayer() {
      audio.livePlayerCount += 1;
      audio.maxLivePlayerCount = Math.max(audio.maxLivePlayerCount, audio.livePlayerCount);
      let source;
      let playback;
      return {
        replace(newSource) {
          source = newSource;
        },
        play() {
          if (audio.failsPlayback) throw new Error('Audio session activation failed');
          playback = { source, startedAt: Date.now(), pausedAt: null, mode: audio.mode };
          audio.playbacks.push(playback);
        },
        pause() {
          if (playback) playback.pausedAt ??= Date.now();
        },
        remove() {},
        release() {
          audio.livePlayerCount -= 1;
        },
      };
    },
  };
  return audio;
}
