import { themes } from './theme';

/** WCAG 2.2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const below = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < least).map((ground) => `${ink} on ${ground}`),
  );

describe.each(Object.entries(themes))('the %s theme', (_name, { colors, tones }) => {
  const surfaces = [colors.ground, colors.sheet, colors.pressed];

  test('keeps a contrast of 4.5 for text on everything that it can lie on, pressed or not', () => {
    expect([
      ...Object.values(tones).flatMap(({ text, wash }) =>
        below(4.5, [text, colors.ink, colors.muted, colors.accent], [wash, ...surfaces]),
      ),
      ...below(4.5, [colors.onAccent], [colors.accent, colors.accentPressed]),
      ...below(4.5, [colors.onSpine, colors.onSpineMuted], [colors.spine, colors.spinePressed]),
    ]).toEqual([]);
  });

  test('keeps a contrast of 3 for the outlines of fields and choices', () => {
    expect(below(3, [colors.outline], surfaces)).toEqual([]);
  });
});
