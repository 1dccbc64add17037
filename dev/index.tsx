import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';

import { AppRoot } from '@/app/app-root';

import { DevFrame } from './dev-frame';
import { DevPanel } from './dev-panel';
import { devServices } from './dev-services';

function DevRoot(): ReactElement {
  const [isAppRunning, setIsAppRunning] = useState(true);

  async function runWithAppClosed(action: () => Promise<void>): Promise<void> {
    setIsAppRunning(false);
    await action().finally(() => setIsAppRunning(true));
  }

  return (
    <DevFrame renderPanel={() => <DevPanel runWithAppClosed={runWithAppClosed} />}>
      {isAppRunning && <AppRoot services={devServices} />}
    </DevFrame>
  );
}

registerRootComponent(DevRoot);
