import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { TONES } from '@/assets/sounds/tones';
import { getVoiceClips } from '@/assets/sounds/voice-clips';
import { startApp, startPlannedSession } from '@/test/support/device';
import { buildPlanItem } from '@/test/support/records';
import { advanceSeconds, press, pressInOrder, setSwitch } from '@/test/support/user-actions';

const BEEP = 'sounds/hold_end.wav';

const listSources = (device) => device.audio.playbacks.map(({ source }) => source);

it('beeps, vibrates and speaks the number when a hold ends', async () => {
  const device = await startApp();

  await pressInOrder('Start session', 'Start');
  await advanceSeconds(11);

  expect(listSources(device)).toEqual([BEEP, 'en/01.mp3']);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('mixes with other audio and ignores the mute switch from the first sound on', async () => {
  const device = await startApp({ settings: { disclaimerAcceptedAt: 1, handsFree: true } });

  await press('Start session');

  expect(device.audio.playbacks[0].mode).toEqual({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('speaks the number of a manual rep', async () => {
  const device = await startPlannedSession([buildPlanItem('rein-back', 4, 0)]);

  await press('Count a rep');

  expect(listSources(device)).toEqual(['en/01.mp3']);
});

it('plays only the beep when the voice is switched off', async () => {
  const device = await startApp();
  await press('Settings');
  await setSwitch('Voice', false);

  await pressInOrder('Back', 'Start session', 'Start');
  await advanceSeconds(11);

  expect(listSources(device)).toEqual([BEEP]);
});

it('keeps counting when playback fails', async () => {
  const device = await startApp();
  device.audio.failsPlayback = true;

  await pressInOrder('Start session', 'Start');
  await advanceSeconds(30);

  expect(screen.getByText('3/3')).toBeVisible();
});

describe('50 holds of one second', () => {
  let device;

  beforeEach(async () => {
    device = await startPlannedSession([buildPlanItem('head-lowering', 50, 1)]);
    await press('Start');
    await advanceSeconds(55);
  });

  it('beep 50 times', () => {
    expect(listSources(device).filter((source) => source === BEEP)).toHaveLength(50);
  });

  it('use two players, which are released on leaving', async () => {
    await pressInOrder('Leave session', 'Keep for later');
    expect(device.audio).toMatchObject({ maxLivePlayerCount: 2, livePlayerCount: 0 });
  });

  it('never play two clips at once', () => {
    const clips = [...Object.values(TONES), ...Object.values(getVoiceClips('en'))];
    const { playbacks } = device.audio;
    const endTimes = playbacks.map(({ source, startedAt, pausedAt }) =>
      Math.min(
        pausedAt ?? Infinity,
        startedAt + clips.find((clip) => clip.source === source).durationMs,
      ),
    );
    expect(
      playbacks.slice(1).filter(({ startedAt }, index) => startedAt < endTimes[index]),
    ).toEqual([]);
  });
});
