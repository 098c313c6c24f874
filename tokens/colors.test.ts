import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color) {
  return color
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);
}

/** `layers` run from the opaque bottom one to the top one. */
function computeLuminance(...layers) {
  const channels = layers
    .map(parseChannels)
    .reduce((bottom, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + bottom[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio([text, ...backgroundLayers]) {
  const luminances = [computeLuminance(text), computeLuminance(...backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const heroFill = colors.tones.primary.fill;
  return [
    ...[colors.page, colors.card, colors.sheet].flatMap((surface) => [
      [colors.text, surface],
      [colors.secondaryText, surface],
      ...Object.values(colors.tones).flatMap(({ text, tint }) => [
        [text, surface],
        [text, surface, tint],
      ]),
    ]),
    [colors.secondaryText, colors.inset],
    [colors.tones.primary.text, colors.page, colors.tones.warning.tint],
    [colors.onContrast, colors.contrast],
    [colors.onFill, colors.badge],
    [colors.onFillSecondary, heroFill],
    [colors.onFill, heroFill, colors.onFillInset],
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour reaches 4.5:1 on its backgrounds', (_themeName, colors) => {
  expect(
    listTextPairs(colors).filter((pair) => computeContrastRatio(pair) < MIN_CONTRAST_RATIO),
  ).toEqual([]);
});
