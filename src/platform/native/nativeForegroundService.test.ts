import { AppRegistry, NativeModules, Platform } from 'react-native';

const methodNames = ['start', 'stop', 'updateNotification', 'addListener', 'removeListeners'];
const nativeModule = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
NativeModules.RNBackgroundActions = nativeModule;
const { createNativeForegroundService } = jest.requireActual('./nativeForegroundService');

const NOTIFICATION = { title: 'Title', text: 'Text' };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function createService(operatingSystem = 'android') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createNativeForegroundService();
}

async function startService() {
  const service = createService();
  const startPromise = service.startService(NOTIFICATION);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  const onTaskEnd = jest.fn();
  getTask()().then(onTaskEnd);
  await startPromise;
  await jest.runAllTimersAsync();
  return { service, onTaskEnd };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('starts a specialUse service with the notification', async () => {
  await startService();

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Title',
    taskDesc: 'Text',
    foregroundServiceType: ['specialUse'],
  });
});

it('keeps the headless task running, which keeps timers firing', async () => {
  expect((await startService()).onTaskEnd).not.toHaveBeenCalled();
});

it('ends the headless task with the service', async () => {
  const { service, onTaskEnd } = await startService();

  await service.stopService();
  await jest.runAllTimersAsync();

  expect(nativeModule.stop).toHaveBeenCalled();
  expect(onTaskEnd).toHaveBeenCalled();
});

it('updates the notification', async () => {
  const { service } = await startService();

  await service.updateNotification({ ...NOTIFICATION, text: 'New text' });

  expect(nativeModule.updateNotification.mock.lastCall[0].taskDesc).toBe('New text');
});

it('rejects if Android never runs the task', async () => {
  const onError = jest.fn();

  createService().startService(NOTIFICATION).catch(onError);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalled();
});

it('starts nothing on iOS', async () => {
  await createService('ios').startService(NOTIFICATION);

  expect(nativeModule.start).not.toHaveBeenCalled();
});
