import { LIMITS } from '@/constants/limits';

import {
  getNextDeadline,
  pauseCountdown,
  resetCountdown,
  resumeCountdown,
  type Countdown,
} from './countdown';
import {
  getCurrentStep,
  isTargetReached,
  isTimed,
  setRepsDone,
  updateCurrentStep,
  type RunnerState,
  type Transition,
} from './runner-state';
import {
  canStartAutomatically,
  getRepSpeech,
  getTitleSpeech,
  startAfterHold,
  startCountIn,
  startGapOrHold,
  startHold,
} from './step-rules';

export type RunnerAction =
  | 'beginSession'
  | 'startTimer'
  | 'pauseTimer'
  | 'resetTimer'
  | 'countRep'
  | 'undoRep'
  | 'fillReps'
  | 'completeStep'
  | 'nextStep'
  | 'skipStep'
  | 'previousStep'
  | 'enableHandsFree'
  | 'disableHandsFree'
  | 'finishSession';

function finishSession(state: RunnerState): Transition {
  return { state: { ...state, countdown: null, isFinished: true } };
}

/** In hands-free mode, also passes over excluded steps, names the exercise and counts in. */
function enterStep(state: RunnerState, stepIndex: number, now: number): Transition {
  if (stepIndex >= state.steps.length) return finishSession(state);
  if (!state.handsFree) return { state: { ...state, stepIndex, countdown: null } };

  const step = state.steps[stepIndex];
  if (step.excluded) return enterStep(state, stepIndex + 1, now);
  const countdown = canStartAutomatically(step) ? startCountIn(step, now) : null;
  return { state: { ...state, stepIndex, countdown }, cue: { speech: getTitleSpeech(step) } };
}

function goToNextStep(state: RunnerState, now: number): Transition {
  const { excluded, repsDone } = getCurrentStep(state);
  const skipped = excluded && repsDone === 0;
  return enterStep(updateCurrentStep(state, { skipped }), state.stepIndex + 1, now);
}

/** Ends a manual step with one gesture. If no rep was counted, the target is recorded. */
function completeStep(state: RunnerState, now: number): Transition {
  const { repsDone, reps } = getCurrentStep(state);
  const next = goToNextStep(setRepsDone(state, repsDone > 0 ? repsDone : reps), now);
  return {
    state: next.state,
    cue: { vibrate: true, speech: ['done', ...(next.cue?.speech ?? [])] },
  };
}

function startTimer(state: RunnerState, now: number): Transition {
  if (state.countdown)
    return { state: { ...state, countdown: resumeCountdown(state.countdown, now) } };

  const step = getCurrentStep(state);
  if (!isTimed(step) || isTargetReached(step)) return { state };
  if (state.handsFree) {
    const countdown = startCountIn(step, now);
    return { state: { ...state, countdown }, cue: { speech: getTitleSpeech(step) } };
  }
  const countdown = startGapOrHold(step, 'prepare', now);
  return {
    state: { ...state, countdown },
    cue: countdown.phase === 'prepare' ? { speech: ['getReady'] } : undefined,
  };
}

function countManualRep(state: RunnerState): Transition {
  const step = getCurrentStep(state);
  if (isTimed(step) || step.repsDone >= LIMITS.maxReps) return { state };
  const counted = setRepsDone(state, step.repsDone + 1);
  return { state: counted, cue: { vibrate: true, speech: getRepSpeech(getCurrentStep(counted)) } };
}

function cancelFinalRelease(state: RunnerState): RunnerState {
  return state.countdown?.phase === 'finalRelease' ? { ...state, countdown: null } : state;
}

/** Applies a user action. Call `advanceTime` first, so that no deadline is overdue. */
export function applyAction(state: RunnerState, action: RunnerAction, now: number): Transition {
  if (state.isFinished) return { state };
  const { countdown, stepIndex } = state;
  const { reps, repsDone } = getCurrentStep(state);

  switch (action) {
    case 'beginSession':
      return enterStep(state, stepIndex, now);
    case 'startTimer':
      return startTimer(state, now);
    case 'pauseTimer':
      if (!countdown) return { state };
      return { state: { ...state, countdown: pauseCountdown(countdown, now) } };
    case 'resetTimer':
      if (!countdown) return { state };
      return { state: { ...state, countdown: resetCountdown(countdown, now) } };
    case 'countRep':
      return countManualRep(state);
    case 'undoRep':
      return { state: cancelFinalRelease(setRepsDone(state, Math.max(0, repsDone - 1))) };
    case 'fillReps':
      return { state: { ...setRepsDone(state, Math.max(reps, repsDone)), countdown: null } };
    case 'completeStep':
      return completeStep(state, now);
    case 'nextStep':
      return goToNextStep(state, now);
    case 'skipStep':
      return enterStep(setRepsDone(state, 0), stepIndex + 1, now);
    case 'previousStep':
      return { state: { ...state, stepIndex: Math.max(0, stepIndex - 1), countdown: null } };
    case 'enableHandsFree':
      return { state: { ...state, handsFree: true } };
    case 'disableHandsFree':
      return { state: { ...cancelFinalRelease(state), handsFree: false } };
    case 'finishSession':
      return finishSession(state);
  }
}

/** The next countdown starts at `deadline`, so a late timer callback causes no drift. */
function handleDeadline(state: RunnerState, countdown: Countdown, deadline: number): Transition {
  if (countdown.announcements.length > 0) {
    const [{ clip }, ...announcements] = countdown.announcements;
    return {
      state: { ...state, countdown: { ...countdown, announcements } },
      cue: { speech: [clip] },
    };
  }
  if (countdown.phase === 'finalRelease') return goToNextStep(state, deadline);
  if (countdown.phase !== 'hold') {
    return {
      state: { ...state, countdown: startHold(getCurrentStep(state), deadline) },
      cue: { tone: 'holdStart', speech: [] },
    };
  }
  const counted = setRepsDone(state, getCurrentStep(state).repsDone + 1);
  const step = getCurrentStep(counted);
  return {
    state: { ...counted, countdown: startAfterHold(step, state.handsFree, deadline) },
    cue: { tone: 'holdEnd', vibrate: true, speech: getRepSpeech(step) },
  };
}

/** Handles every deadline up to `now`. If several are overdue, only the last one has a cue. */
export function advanceTime(state: RunnerState, now: number): Transition {
  const deadline = getNextDeadline(state.countdown);
  if (state.countdown === null || deadline === null || deadline > now) return { state };
  const first = handleDeadline(state, state.countdown, deadline);
  const rest = advanceTime(first.state, now);
  return { state: rest.state, cue: rest.cue ?? first.cue };
}
