import { createLifecycle } from './lifecycle';

it('runs a load task once for concurrent callers', async () => {
  const lifecycle = createLifecycle(jest.fn());
  const task = jest.fn();
  lifecycle.onLoad(task);

  await Promise.all([lifecycle.loadRuntime(), lifecycle.startRuntime()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('resumes a failed load at the task that failed', async () => {
  const lifecycle = createLifecycle(jest.fn());
  const tasks = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('locked'))];
  tasks.forEach(lifecycle.onLoad);
  await expect(lifecycle.loadRuntime()).rejects.toThrow('locked');

  await lifecycle.loadRuntime();

  expect(tasks.map((task) => task.mock.calls.length)).toEqual([1, 2]);
});

it('runs no start task for a load alone', async () => {
  const lifecycle = createLifecycle(jest.fn());
  const task = jest.fn();
  lifecycle.onStart(task);

  await lifecycle.loadRuntime();

  expect(task).not.toHaveBeenCalled();
});
