import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';

import { AppRoot } from '@/app/app-root';

import { DevFrame } from './dev-frame';
import { DevPanel } from './dev-panel';
import { devServices } from './dev-services';

/** Lets the statements that the closed app had queued finish. */
const SHUTDOWN_DELAY_MS = 1000;

function DevRoot(): ReactElement {
  const [isAppRunning, setIsAppRunning] = useState(true);

  async function runWithAppClosed(action: () => Promise<void>): Promise<void> {
    setIsAppRunning(false);
    await devServices.openDatabase();
    await new Promise((resolve) => setTimeout(resolve, SHUTDOWN_DELAY_MS));
    await action().finally(() => setIsAppRunning(true));
  }

  return (
    <DevFrame renderPanel={() => <DevPanel runWithAppClosed={runWithAppClosed} />}>
      {isAppRunning && <AppRoot services={devServices} />}
    </DevFrame>
  );
}

registerRootComponent(DevRoot);
