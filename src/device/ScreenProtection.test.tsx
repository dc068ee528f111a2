import { render } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { ScreenProtection } from './ScreenProtection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  usePreventScreenCapture: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('only blurs the app switcher, at full intensity, on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<ScreenProtection />);

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(usePreventScreenCapture).not.toHaveBeenCalled();
});

it('only sets FLAG_SECURE on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<ScreenProtection />);

  expect(usePreventScreenCapture).toHaveBeenCalled();
  expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});
