import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UnfinishedSession } from '@/db/records';
import { getElapsedMsAfterAbsence } from '@/lib/session/session-rules';
import type { Cue } from '@/lib/sound/cue';

import { getNextDeadline } from './countdown';
import { advanceTime, applyAction, type RunnerAction } from './runner-machine';
import type { RunnerState, Transition } from './runner-state';

const DOUBLE_TAP_MS = 300;

export interface RunnerListener {
  onCue: (cue: Cue) => void;
  /** Called with the whole session after each rep and step, and on `suspendSession`. */
  onProgress: (session: UnfinishedSession) => void;
}

export interface RunnerController {
  store: StoreApi<RunnerState>;
  dispatch: (action: RunnerAction) => void;
  setListener: (listener: RunnerListener) => void;
  /** Starts counting the session's duration. The hold timer stays paused. */
  activateSession: () => void;
  /** Pauses the hold timer and starts an absence. */
  suspendSession: () => void;
}

/** Connects the pure state machine to the clocks. It sets one timeout per deadline. */
export function createRunnerController(initialSession: UnfinishedSession): RunnerController {
  const store = createStore<RunnerState>(() => ({
    steps: initialSession.steps,
    stepIndex: initialSession.stepIndex,
    countdown: null,
    handsFree: false,
    isFinished: false,
  }));
  let session = initialSession;
  let listener: RunnerListener | undefined;
  /** The monotonic time at which the session's duration was zero, or `null` while suspended. */
  let durationOrigin: number | null = null;
  let lastDispatch: { action: RunnerAction; time: number } | undefined;
  let deadlineTimeout: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(): void {
    if (durationOrigin === null || session.isAwaitingLog) return;
    const { steps, stepIndex, isFinished } = store.getState();
    const elapsedMs = Math.round(performance.now() - durationOrigin);
    const hasNewRep = steps.some((step, index) => step.repsDone > session.steps[index].repsDone);
    session = {
      ...session,
      steps,
      stepIndex,
      isAwaitingLog: isFinished,
      elapsedMs,
      startedAt: hasNewRep ? Date.now() - elapsedMs : session.startedAt,
      lastActiveAt: Date.now(),
    };
    listener?.onProgress(session);
  }

  function commitTransition({ state, cue }: Transition): void {
    const previous = store.getState();
    if (cue) listener?.onCue(cue);
    store.setState(state);

    clearTimeout(deadlineTimeout);
    const deadline = getNextDeadline(state.countdown);
    if (deadline !== null) {
      deadlineTimeout = setTimeout(handleDueDeadlines, Math.ceil(deadline - performance.now()));
    }

    const hasProgressed =
      state.steps !== previous.steps ||
      state.stepIndex !== previous.stepIndex ||
      state.isFinished !== previous.isFinished;
    if (hasProgressed) reportProgress();
  }

  function handleDueDeadlines(): void {
    commitTransition(advanceTime(store.getState(), performance.now()));
  }

  function dispatch(action: RunnerAction): void {
    const now = performance.now();
    const isDoubleTap = action === lastDispatch?.action && now - lastDispatch.time < DOUBLE_TAP_MS;
    if (isDoubleTap && (action === 'nextStep' || action === 'skipStep')) return;
    lastDispatch = { action, time: now };

    handleDueDeadlines();
    commitTransition(applyAction(store.getState(), action, performance.now()));
  }

  function setListener(newListener: RunnerListener): void {
    listener = newListener;
  }

  function activateSession(): void {
    durationOrigin ??= performance.now() - getElapsedMsAfterAbsence(session, Date.now());
  }

  function suspendSession(): void {
    dispatch('pauseTimer');
    reportProgress();
    durationOrigin = null;
  }

  return { store, dispatch, setListener, activateSession, suspendSession };
}
