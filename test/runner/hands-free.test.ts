import { fireEvent, screen } from '@testing-library/react-native';

import { getVoiceClips } from '@/assets/sounds/voice-clips';
import { killAndRelaunch, startPlannedSession } from '@/test/support/device';
import { buildHorse, buildPlanItem } from '@/test/support/records';
import { advanceSeconds, flushUpdates, press, setSwitch } from '@/test/support/user-actions';

const HEAD_LOWERING = buildPlanItem('head-lowering', 2, 10);
const REIN_BACK = buildPlanItem('rein-back', 4, 0);

function startHandsFreeSession(items, options) {
  return startPlannedSession(items, {
    settings: { disclaimerAcceptedAt: 1, handsFree: true },
    ...options,
  });
}

async function fireOnDrawing(eventName) {
  fireEvent(screen.getByRole('img'), eventName);
  await flushUpdates();
}

async function slideLockHandle(distance) {
  const handle = screen.getByRole('button', { name: 'Slide to unlock' });
  fireEvent(handle, 'responderGrant', { nativeEvent: { pageX: 50 } });
  fireEvent(handle, 'responderMove', { nativeEvent: { pageX: 50 + distance } });
  fireEvent(handle, 'responderRelease');
  await flushUpdates();
}

it('plays each sound of an untouched session at its exact time', async () => {
  const device = await startHandsFreeSession([HEAD_LOWERING, buildPlanItem('withers-rock', 2, 5)]);
  const startedAt = Date.now();

  await advanceSeconds(81);

  // A clip starts 100 ms after the end of the one before it. The beep lasts 220 ms.
  const afterOne = getVoiceClips('en')[1].durationMs + 100;
  const afterTwo = getVoiceClips('en')[2].durationMs + 100;
  expect(
    device.audio.playbacks.map((playback) => [playback.startedAt - startedAt, playback.source]),
  ).toEqual([
    [0, 'en/head_lowering.mp3'],
    [10_000, 'en/get_ready.mp3'],
    [12_000, 'en/03.mp3'],
    [13_000, 'en/02.mp3'],
    [14_000, 'en/01.mp3'],
    [15_000, 'sounds/hold_start.wav'],
    [25_000, 'sounds/hold_end.wav'],
    [25_320, 'en/01.mp3'],
    [35_000, 'sounds/hold_end.wav'],
    [35_320, 'en/02.mp3'],
    [35_320 + afterTwo, 'en/done.mp3'],
    [38_000, 'en/withers_rock.mp3'],
    [48_000, 'en/get_ready.mp3'],
    [50_000, 'en/03.mp3'],
    [51_000, 'en/02.mp3'],
    [52_000, 'en/01.mp3'],
    [53_000, 'sounds/hold_start.wav'],
    [58_000, 'sounds/hold_end.wav'],
    [58_320, 'en/01.mp3'],
    [58_320 + afterOne, 'en/other_side.mp3'],
    [73_000, 'sounds/hold_start.wav'],
    [78_000, 'sounds/hold_end.wav'],
    [78_320, 'en/02.mp3'],
    [78_320 + afterTwo, 'en/done.mp3'],
  ]);
  expect(screen.getByText('Log entry')).toBeVisible();
});

it('never starts an exercise in kicking range by itself', async () => {
  await startHandsFreeSession([HEAD_LOWERING, buildPlanItem('pelvic-tuck', 3, 3)]);

  await advanceSeconds(300);

  expect(screen.getByText('Exercise 2 of 2')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveAccessibleName('Ready. Seconds left: 3');
});

it('passes over an exercise that is not for this horse', async () => {
  await startHandsFreeSession([REIN_BACK, HEAD_LOWERING], {
    horses: [buildHorse({ excludedExerciseIds: ['rein-back'] })],
  });

  expect(screen.getByText('Exercise 2 of 2')).toBeVisible();
});

it('is remembered, but a resumed session waits for Start', async () => {
  const device = await startPlannedSession([HEAD_LOWERING]);
  await setSwitch('Hands-free', true);

  await killAndRelaunch(device);
  await press('Resume session');
  await advanceSeconds(60);

  expect(screen.getByRole('switch', { name: 'Hands-free' })).toBeChecked();
  expect(screen.getByText('0/2')).toBeVisible();
});

describe('a manual exercise', () => {
  beforeEach(() => startHandsFreeSession([REIN_BACK]));

  it('counts a tap anywhere', async () => {
    await fireOnDrawing('press');
    expect(screen.getByText('1/4')).toBeVisible();
  });

  it('is finished at its target by a long press alone', async () => {
    await fireOnDrawing('longPress');
    expect(screen.getByLabelText('Reps: Rein-back')).toHaveDisplayValue('4');
  });

  it('is finished at the tapped count by a long press after taps', async () => {
    await fireOnDrawing('press');
    await fireOnDrawing('longPress');
    expect(screen.getByLabelText('Reps: Rein-back')).toHaveDisplayValue('1');
  });
});

it('says "done" in full after a manual last exercise', async () => {
  const device = await startHandsFreeSession([REIN_BACK]);

  await fireOnDrawing('longPress');

  expect(device.audio.playbacks.at(-1)).toMatchObject({ source: 'en/done.mp3', pausedAt: null });
});

describe('the touch lock', () => {
  beforeEach(async () => {
    await startHandsFreeSession([HEAD_LOWERING]);
    await press('Lock the screen');
  });

  it('stays closed after a short slide', async () => {
    await slideLockHandle(100);
    expect(screen.getByText('Slide to unlock')).toBeVisible();
  });

  it('opens after a slide across the track', async () => {
    await slideLockHandle(220);
    expect(screen.queryByText('Slide to unlock')).toBeNull();
  });

  it('still covers the log entry when the session ends', async () => {
    await advanceSeconds(60);
    expect(screen.getByText('Log entry')).toBeOnTheScreen();
    expect(screen.getByText('Slide to unlock')).toBeVisible();
  });
});
