import NativeBackgroundFetch from 'react-native-background-fetch';
import {backgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const {configure, finish, registerHeadlessTask} = NativeBackgroundFetch;

let task;
beforeEach(() => {
  jest.clearAllMocks();
  task = jest.fn(async () => undefined);
  backgroundFetch.registerTask(task);
});

test('the task keeps running after Android ends the app', () => {
  expect(configure.mock.lastCall[0]).toMatchObject({enableHeadless: true, stopOnTerminate: false});
});

test('a headless event runs the task and then finishes', async () => {
  await registerHeadlessTask.mock.lastCall[0]({taskId: 'task-1', timeout: false});
  expect(task.mock.invocationCallOrder[0]).toBeLessThan(finish.mock.invocationCallOrder[0]);
});

test('a headless timeout finishes without running the task', async () => {
  await registerHeadlessTask.mock.lastCall[0]({taskId: 'task-1', timeout: true});
  expect(finish).toHaveBeenCalledWith('task-1');
  expect(task).not.toHaveBeenCalled();
});

test('a failing task still finishes', async () => {
  task.mockRejectedValue(new Error('fetch failed'));
  await expect(configure.mock.lastCall[1]('task-1')).rejects.toThrow('fetch failed');
  expect(finish).toHaveBeenCalledWith('task-1');
});
