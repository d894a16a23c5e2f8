import { Linking, Platform, Share } from 'react-native';
import type { SystemActions } from '../types';

export const systemActions: SystemActions = {
  openSettings: () => Linking.openSettings(),

  async openDirections({ lat, lng, label }) {
    // Parentheses delimit the label in a geo URI, and `encodeURIComponent` keeps them.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`,
    );
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
