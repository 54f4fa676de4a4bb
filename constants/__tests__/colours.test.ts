import { COLOURS, SWATCHES } from '../colours';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (one, other) =>
  Math.max(luminance(one) / luminance(other), luminance(other) / luminance(one));

describe.each(Object.entries(COLOURS))('%s', (_scheme, colours) => {
  const weakPairs = (inks, grounds, least) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(colours[ink] ?? ink, colours[ground]) < least)
        .map((ground) => `${ink} on ${ground}`),
    );

  test('text has 4.5:1 on every ground', () => {
    const inks = ['text', 'muted', 'accentText', 'doneText', 'warningText', 'dangerText'];
    expect(
      weakPairs(inks, ['canvas', 'card', 'raised', 'accentSoft', 'warningSoft', 'dangerSoft'], 4.5),
    ).toEqual([]);
    expect(weakPairs(['onFill'], ['accentFill', 'doneFill', 'dangerFill'], 4.5)).toEqual([]);
  });

  test('marks have 3:1', () => {
    expect(
      weakPairs(['outline', 'accent', 'done', 'danger', ...Object.values(SWATCHES)], ['canvas', 'card'], 3),
    ).toEqual([]);
  });
});
