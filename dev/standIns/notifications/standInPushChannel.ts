import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceInfo } from '../../../src/platform/device.types';
import type { NotificationPermission } from '../../../src/platform/push.types';
import type { LocalNotification, NotificationButton } from '../../../src/types/notification.types';
import { jsonTextSchema } from '../../../src/utils/jsonSchema';
import type { createFakeAppState } from '../../../test/fakes/fakeDevice';
import type { FakePushState } from '../../../test/fakes/fakePushChannel';
import { createFakePushChannel } from '../../../test/fakes/fakePushChannel';
import { DEMO_DISABLED_STATE, DEMO_STATE_KEY } from '../../demo/demoState';

const STATE_KEY = 'notifications/state';
const PERMISSION_KEY = 'notifications/permission';

export type StandInPushChannel = ReturnType<typeof createStandInPushChannel>;
type PressedButton = Pick<NotificationButton, 'type' | 'opensApp'>;

interface StandInPushOptions {
  device: DeviceInfo;
  appState: ReturnType<typeof createFakeAppState>;
  shouldShowBanners: boolean;
}

interface ScreenState {
  isLocked: boolean;
  shouldShowBanners: boolean;
  banner?: LocalNotification;
  /** Present while the permission prompt is showing. */
  answerPrompt?: (permission: NotificationPermission) => void;
}

/** Notifications survive a force-quit. The demo has the permission; a fresh install must ask. */
function persistState({ store }: ReturnType<typeof createFakePushChannel>): void {
  const isFreshInstall = localStorage.getItem(DEMO_STATE_KEY) === DEMO_DISABLED_STATE;
  const permissionSchema = z
    .enum(['granted', 'denied', 'undetermined'])
    .catch(isFreshInstall ? 'undetermined' : 'granted');
  store.setState({
    ...jsonTextSchema.pipe(z.custom<FakePushState>()).safeParse(sessionStorage.getItem(STATE_KEY))
      .data,
    permission: permissionSchema.parse(localStorage.getItem(PERMISSION_KEY)),
  });
  store.subscribe((state, previousState) => {
    sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
    if (state.permission !== previousState.permission) {
      localStorage.setItem(PERMISSION_KEY, state.permission);
    }
  });
}

/** The fake notification centre, with the state that SystemOverlay draws. */
export function createStandInPushChannel({
  device,
  appState,
  shouldShowBanners,
}: StandInPushOptions) {
  const channel = createFakePushChannel(device.operatingSystem);
  const screenStore = createStore<ScreenState>(() => ({
    isLocked: false,
    shouldShowBanners: false,
  }));
  const enableBanners = () => screenStore.setState({ shouldShowBanners: true });
  persistState(channel);
  if (shouldShowBanners) {
    // The demo raises its first requests at launch, and a banner would cover the first screen.
    addEventListener('pointerdown', enableBanners, { once: true });
  }

  function setLocked(isLocked: boolean): void {
    screenStore.setState({ isLocked, banner: undefined });
    appState.setState(isLocked ? 'background' : 'active');
    // A browser receives no APNs push. An inactive app still long-polls, which stands in for it.
    if (isLocked && device.operatingSystem === 'ios') {
      appState.setState('inactive');
    }
  }

  return {
    ...channel,
    screenStore,
    setLocked,
    enableBanners,
    hideBanner: () => screenStore.setState({ banner: undefined }),

    /** As if the user changed it in the Settings app and then returned. */
    setPermission: (permission: NotificationPermission) => {
      channel.setPermission(permission);
      setLocked(false);
    },

    requestPermission: async () => {
      if (channel.getState().permission === 'undetermined') {
        channel.setPermission(
          await new Promise((answerPrompt) => screenStore.setState({ answerPrompt })),
        );
        screenStore.setState({ answerPrompt: undefined });
      }
      return channel.getPermission();
    },

    showNotification: async (notification: LocalNotification) => {
      await channel.showNotification(notification);
      if (screenStore.getState().shouldShowBanners) {
        screenStore.setState({ banner: notification });
      }
    },

    pressButton: (notification: LocalNotification, button: PressedButton, replyText?: string) => {
      channel.dismissNotification(notification.id).catch(reportError);
      channel.emitAction(notification, button.type, replyText);
      if (button.opensApp && screenStore.getState().isLocked) {
        setLocked(false);
      }
    },
  };
}
