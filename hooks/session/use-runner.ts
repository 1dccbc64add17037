import { useEffect, useEffectEvent, useState } from 'react';

import type { UnfinishedSession } from '@/db/records';
import { useAppStateEvent } from '@/hooks/use-app-state-event';
import { useSetting } from '@/hooks/use-setting';
import { createRunnerController, type RunnerController } from '@/lib/runner/runner-controller';

import { useCueOutput } from './use-cue-output';
import { useScreenAwake } from './use-screen-awake';

/** Runs `session` while the component is mounted. A resumed session (not `isNew`) opens paused. */
export function useRunner(
  session: UnfinishedSession,
  isNew: boolean,
  saveProgress: (session: UnfinishedSession) => void,
): RunnerController {
  const [runner] = useState(() => createRunnerController(session));
  const [handsFree] = useSetting('handsFree');
  const onCue = useEffectEvent(useCueOutput());
  const onProgress = useEffectEvent(saveProgress);
  useScreenAwake();

  useEffect(() => {
    runner.dispatch(handsFree ? 'enableHandsFree' : 'disableHandsFree');
  }, [runner, handsFree]);

  useEffect(() => {
    runner.setListener({
      onCue: (cue) => onCue(cue),
      onProgress: (progress) => onProgress(progress),
    });
    runner.activate();
    if (isNew) runner.dispatch('beginSession');
    return runner.suspend;
  }, [runner, isNew]);

  useAppStateEvent('background', runner.suspend);
  useAppStateEvent('active', runner.activate);

  return runner;
}
