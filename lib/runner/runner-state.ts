import type { SessionStep } from '@/db/column-types';
import type { Cue } from '@/lib/sound/cue';

import type { Countdown } from './countdown';

export interface RunnerState {
  steps: SessionStep[];
  stepIndex: number;
  /** `null` before the step's timer is started, after its last rep, and in a manual step. */
  countdown: Countdown | null;
  handsFree: boolean;
  isFinished: boolean;
}

export interface Transition {
  state: RunnerState;
  cue?: Cue;
}

export function getCurrentStep(state: RunnerState): SessionStep {
  return state.steps[state.stepIndex];
}

export function updateCurrentStep(state: RunnerState, changes: Partial<SessionStep>): RunnerState {
  const steps = state.steps.map((step, index) =>
    index === state.stepIndex ? { ...step, ...changes } : step,
  );
  return { ...state, steps };
}

export function setRepsDone(state: RunnerState, repsDone: number): RunnerState {
  return updateCurrentStep(state, { repsDone, skipped: repsDone === 0 });
}

export function isTimed(step: SessionStep): boolean {
  return step.holdSeconds > 0;
}

export function isTargetReached(step: SessionStep): boolean {
  return step.repsDone >= step.reps;
}

export function isLastStep(state: RunnerState): boolean {
  return state.stepIndex === state.steps.length - 1;
}

/** In a manual step of a hands-free session, a tap counts a rep and a long press finishes. */
export function acceptsGestures(state: RunnerState): boolean {
  const step = getCurrentStep(state);
  return state.handsFree && !isTimed(step) && !step.excluded;
}
