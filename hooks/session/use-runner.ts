import { useEffect, useEffectEvent, useState } from 'react';

import type { UnfinishedSession } from '@/db/records';
import { useAppStateEvent } from '@/hooks/use-app-state-event';
import { useHorse } from '@/hooks/use-ownership';
import { useSetting } from '@/hooks/use-setting';
import {
  createRunnerController,
  type RunnerController,
  type RunnerListener,
} from '@/lib/runner/runner-controller';
import { markExcludedSteps } from '@/lib/session/session-rules';

import { useScreenAwake } from './use-screen-awake';

export interface RunnerOptions extends RunnerListener {
  session: UnfinishedSession;
  /** A resumed session opens paused, also in hands-free mode. */
  isNew: boolean;
}

/** Runs the session while the component is mounted. */
export function useRunner({ session, isNew, ...listener }: RunnerOptions): RunnerController {
  const excludedExerciseIds = useHorse(session.horseId)?.excludedExerciseIds ?? [];
  const [runner] = useState(() =>
    createRunnerController(markExcludedSteps(session, excludedExerciseIds)),
  );
  const [handsFree] = useSetting('handsFree');
  const onCue = useEffectEvent(listener.onCue);
  const onProgress = useEffectEvent(listener.onProgress);
  useScreenAwake();

  useEffect(() => {
    runner.dispatch(handsFree ? 'enableHandsFree' : 'disableHandsFree');
  }, [runner, handsFree]);

  useEffect(() => {
    runner.setListener({
      onCue: (cue) => onCue(cue),
      onProgress: (progress) => onProgress(progress),
    });
    runner.activateSession();
    if (isNew) runner.dispatch('beginSession');
    return runner.suspendSession;
  }, [runner, isNew]);

  useAppStateEvent('background', runner.suspendSession);
  useAppStateEvent('active', runner.activateSession);

  return runner;
}
