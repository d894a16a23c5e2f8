import { avatarColors, colors, gradients, tones } from './index';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  }) as [number, number, number];
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const colorPairs: [string, string][] = [
  ...Object.values(tones).map((tone): [string, string] => [
    tone.text,
    tone.tint,
  ]),
  ...gradients.page.stops.map((stop): [string, string] => [
    colors.textSecondary,
    stop,
  ]),
  ...[...gradients.hero.stops, ...avatarColors, colors.dark].map(
    (fill): [string, string] => [fill, colors.textInverse],
  ),
];

test.each(colorPairs)(
  '%s against %s has a contrast of at least 4.5',
  (darkColor, lightColor) => {
    const contrast =
      (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);
