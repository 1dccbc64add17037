import { findExercise } from '@/content/exercises';
import type { SessionStep } from '@/db/column-types';
import type { VoiceClipId } from '@/lib/sound/clips';

import {
  isRunning,
  pauseCountdown,
  startCountdown,
  type Announcement,
  type Countdown,
} from './countdown';
import { isTargetReached, isTimed } from './runner-state';

const SIDE_CHANGE_SECONDS = 15;

/** Minimum time to change position before a hands-free exercise. */
const COUNT_IN_SECONDS = 15;

/** Lets the last number and "done" be spoken before a hands-free session moves on. */
const MIN_FINAL_RELEASE_SECONDS = 3;

const COUNT_IN: readonly Announcement[] = [
  { remainingMs: 5000, clip: 'getReady' },
  { remainingMs: 3000, clip: 3 },
  { remainingMs: 2000, clip: 2 },
  { remainingMs: 1000, clip: 1 },
];

function getReleaseSeconds(step: SessionStep): number {
  return findExercise(step.exerciseId)?.releaseSeconds ?? 0;
}

function getLeftRepCount(step: SessionStep): number {
  return Math.ceil(step.reps / 2);
}

/** The side of the next rep, or `null` if the exercise has no sides or is complete. */
export function getSide(step: SessionStep): 'left' | 'right' | null {
  if (!findExercise(step.exerciseId)?.sided || isTargetReached(step)) return null;
  return step.repsDone < getLeftRepCount(step) ? 'left' : 'right';
}

function isSideChangeDue(step: SessionStep): boolean {
  return getSide(step) === 'right' && step.repsDone === getLeftRepCount(step);
}

export function canStartAutomatically(step: SessionStep): boolean {
  const exercise = findExercise(step.exerciseId);
  if (!exercise || exercise.kickingRange || step.excluded) return false;
  return isTimed(step) && !isTargetReached(step);
}

export function getTitleSpeech(step: SessionStep): VoiceClipId[] {
  const exercise = findExercise(step.exerciseId);
  return exercise ? [exercise.id] : [];
}

/** What to say for the rep that was just counted in `step`. */
export function getRepSpeech(step: SessionStep): VoiceClipId[] {
  if (step.repsDone === step.reps) return [step.repsDone, 'done'];
  return isSideChangeDue(step) ? [step.repsDone, 'otherSide'] : [step.repsDone];
}

export function startHold(step: SessionStep, now: number): Countdown {
  return startCountdown('hold', step.holdSeconds, now);
}

/** Starts the gap before a hold, or the hold itself if the exercise has no gap. */
export function startGapOrHold(
  step: SessionStep,
  gapPhase: 'prepare' | 'release',
  now: number,
): Countdown {
  const releaseSeconds = getReleaseSeconds(step);
  return releaseSeconds > 0 ? startCountdown(gapPhase, releaseSeconds, now) : startHold(step, now);
}

export function startCountIn(step: SessionStep, now: number): Countdown {
  const seconds = Math.max(COUNT_IN_SECONDS, getReleaseSeconds(step));
  return startCountdown('prepare', seconds, now, COUNT_IN);
}

/** Starts whatever follows the hold that was just counted in `step`. */
export function startAfterHold(
  step: SessionStep,
  handsFree: boolean,
  now: number,
): Countdown | null {
  if (isTargetReached(step)) {
    const seconds = Math.max(MIN_FINAL_RELEASE_SECONDS, getReleaseSeconds(step));
    return handsFree ? startCountdown('finalRelease', seconds, now) : null;
  }
  if (isSideChangeDue(step)) return startCountdown('sideChange', SIDE_CHANGE_SECONDS, now);
  return startGapOrHold(step, 'release', now);
}

/** What the ring shows while no countdown exists: a full hold, or zero after the last rep. */
export function createIdleHold(step: SessionStep): Countdown {
  const hold = startHold(step, 0);
  return pauseCountdown(hold, isTargetReached(step) ? hold.durationMs : 0);
}

type PhaseName =
  'idle' | 'complete' | 'paused' | 'prepare' | 'hold' | 'move' | 'release' | 'sideChange';

export function getPhaseName(step: SessionStep, countdown: Countdown | null): PhaseName {
  if (!countdown) return isTargetReached(step) ? 'complete' : 'idle';
  if (!isRunning(countdown)) return 'paused';
  if (countdown.phase === 'finalRelease') return 'release';
  const exercisePhase = findExercise(step.exerciseId)?.phase;
  const isMoving = exercisePhase === 'warm-up' || exercisePhase === 'moving-work';
  return countdown.phase === 'hold' && isMoving ? 'move' : countdown.phase;
}
