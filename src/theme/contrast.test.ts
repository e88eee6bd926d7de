import { THEMES } from '@/constants/theme';
import { TAG_COLORS } from '@/domain/tag';

import { applyOpacity, TAG_TINT_OPACITY, TONE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'column', 'card', 'cardElevated', 'sheet'] as const;
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'] as const;
const FILLS = ['primary', 'success', 'warning', 'danger'] as const;

function parseChannels(hexColor: string) {
  return hexColor.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
}

/** Composites `layers`, topmost first, and returns their WCAG relative luminance. */
function getLuminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduceRight((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    )
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, ...backgroundLayers: string[]) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the WCAG reference ratios', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('$scheme theme', ({ colors }) => {
  describe.each(SURFACES)('on %s', (surface) => {
    it.each(TEXT_COLORS)('%s text is legible', (name) => {
      expect(getContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(Object.values(TONE_COLORS))('$foreground text is legible on $background', (tone) => {
      const layers = [colors[tone.background], colors[surface]];
      expect(getContrast(colors[tone.foreground], ...layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    it.each(TAG_COLORS)('a tag name is legible on a tint of %s', (tagColor) => {
      const layers = [applyOpacity(tagColor, TAG_TINT_OPACITY), colors[surface]];
      expect(getContrast(colors.text, ...layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it.each(FILLS)('onPrimary text is legible on a %s fill', (fill) => {
    expect(getContrast(colors.onPrimary, colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('text is legible on the selected segment', () => {
    expect(getContrast(colors.text, colors.thumb)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
