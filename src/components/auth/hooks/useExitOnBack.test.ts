import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useExitOnBack } from './useExitOnBack';

test("Android's Back leaves the app without reaching the navigator", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  renderHook(useExitOnBack);
  const [, handleBackPress] = addEventListener.mock.calls[0];

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});
