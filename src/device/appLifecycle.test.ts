import { AppState, BackHandler } from 'react-native';
import { appLifecycle } from './appLifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the native state "%s" as "%s"', (nativeStatus, expectedStatus) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribeToStatus(listener);

  addEventListener.mock.lastCall![1](nativeStatus);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

it('keeps an intercepted Android back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.interceptBackButton(listener);

  const isHandled = addEventListener.mock.lastCall![1]();

  expect(isHandled).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
