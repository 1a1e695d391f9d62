import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { App } from '../src/App';
import { createAppRuntime } from '../src/createAppRuntime';
import { BACKEND_CONFIG_PATH, backendConfigSchema } from './backendConfig';
import { openDemoSessions } from './demo/openDemoSessions';
import { seedDemo } from './demo/seedDemo';
import { startDemoAgents } from './demo/startDemoAgents';
import { exposeDevControls } from './devControls';
import { createStandInAdapters } from './standIns/createStandInAdapters';
import { SystemOverlay } from './standIns/notifications/SystemOverlay';
import { standInComponents } from './standIns/standInComponents';

async function startPreview(): Promise<void> {
  const response = await fetch(BACKEND_CONFIG_PATH, { cache: 'no-store' });
  const config = backendConfigSchema.parse(await response.json());
  const adapters = createStandInAdapters(config);
  const runtime = createAppRuntime(adapters);
  const context = { config, adapters, runtime };
  const isNewDemo = await seedDemo(context);

  function onReady(): void {
    if (isNewDemo && config.shouldOpenSessions) {
      openDemoSessions(context);
    }
    if (isNewDemo && config.shouldStartAgents) {
      startDemoAgents(context).catch(runtime.errorReporter.reportError);
    }
    exposeDevControls(context);
  }

  registerRootComponent(() =>
    createElement(
      Fragment,
      null,
      createElement(App, { runtime, components: standInComponents, onReady }),
      createElement(SystemOverlay, { channel: adapters.pushChannel }),
    ),
  );
}

startPreview().catch(reportError);
