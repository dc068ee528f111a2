import { Linking, Platform } from 'react-native';
import { linking } from './linking';

function simulateRejection(platform: 'ios' | 'android', canOpenUrl: boolean) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(canOpenUrl);
}

// On Android, canOpenURL is false for every scheme that the manifest does not list.
it('opens a URL for which canOpenURL is false', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  await linking.openUrl('tel:+15550100142');

  expect(openURL).toHaveBeenLastCalledWith('tel:+15550100142');
});

it('resolves when the user cancels the call confirmation on iOS', async () => {
  simulateRejection('ios', true);

  await expect(linking.openUrl('tel:5550142')).resolves.toBeUndefined();
});

it.each([
  ['ios', 'tel:5550142', false],
  ['ios', 'mailto:name@example.com', true],
  ['android', 'tel:5550142', true],
] as const)('rejects when no app on %s opens %s', async (platform, url, canOpenUrl) => {
  simulateRejection(platform, canOpenUrl);

  await expect(linking.openUrl(url)).rejects.toThrow('Unable to open URL');
});

it('opens the app’s page in the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();

  await linking.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
