import { Linking, Platform, Share } from 'react-native';
import { systemActions } from './systemActions';

test.each([
  ['android', 'geo:6.6,-3.35?q=6.6,-3.35(Ikeja%20%26%20Co%20North)'],
  ['ios', 'https://maps.apple.com/?daddr=6.6,-3.35'],
])('openDirections opens the maps app on %s', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await systemActions.openDirections({
    lat: 6.6,
    lng: -3.35,
    label: 'Ikeja & Co (North)',
  });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("openSettings opens the app's system settings", async () => {
  await systemActions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shareText resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(systemActions.shareText('ABCD-1234')).resolves.toBeUndefined();
});
