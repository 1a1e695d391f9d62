import { useReducer } from 'react';
import { EPHEMERAL_PORT, startPortForward } from '../services/preview/portForward';
import type { PreviewAddress } from '../services/preview/previewAddress';
import { isLoopbackHostname } from '../services/preview/previewAddress';
import { reducePreview } from '../services/preview/previewReducer';
import { useAppRuntime } from './useAppRuntime';
import { useHost } from './useHostStore';
import { useHostTask } from './useHostTask';

/** Forwards `port` of `hostId` while the screen is visible, and tracks the page shown from it. */
export function usePreview(hostId: string, { port, path }: PreviewAddress) {
  const runtime = useAppRuntime();
  const [state, dispatch] = useReducer(reducePreview, { path, loadCount: 0 });
  // Hot reload clients often hard-code the server's port. If the host is this device, though, a
  // listener on that port could shadow the server and forward to itself.
  const initialPort = isLoopbackHostname(useHost(hostId)?.hostname ?? '') ? EPHEMERAL_PORT : port;

  const retry = useHostTask(hostId, ({ openForward }) =>
    startPortForward(runtime, {
      openForward,
      remotePort: port,
      preferredLocalPort: state.page?.localPort ?? initialPort,
      onReady: (localPort) => dispatch({ type: 'forwardReady', localPort }),
      onError: (error) => dispatch({ type: 'forwardFailed', error }),
    }),
  );

  return { ...state, dispatch, retry };
}
