import { categoryPalettes, colors, screenGradient, tones } from './tokens';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getMinContrast(darkColor: string, lightColors: readonly string[]) {
  return (Math.min(...lightColors.map(getLuminance)) + 0.05) / (getLuminance(darkColor) + 0.05);
}

const palettes = Object.entries({ ...tones, ...categoryPalettes });

test.each(palettes)('%s text has 4.5:1 on white, its tint and the gradient', (_name, palette) => {
  const backgrounds = [colors.surface, palette.tint, ...screenGradient.colors];

  expect(getMinContrast(palette.text, backgrounds)).toBeGreaterThanOrEqual(4.5);
});

test('secondary text has 4.5:1 on every tint', () => {
  const tints = palettes.map(([, palette]) => palette.tint);

  expect(getMinContrast(colors.textSecondary, tints)).toBeGreaterThanOrEqual(4.5);
});

test.each(['accent', 'placeholder'] as const)('%s has 4.5:1 against white', (name) => {
  expect(getMinContrast(colors[name], [colors.surface])).toBeGreaterThanOrEqual(4.5);
});
