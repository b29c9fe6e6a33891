import { describe, expect, test } from '@jest/globals';
import { ACTIVITIES } from '@morning/rules';
import { DIMMED_PALETTE, PALETTES } from '../../src/constants/theme';

const WCAG_AA = 4.5;

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the measure gives known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each(Object.entries({ ...PALETTES, dimmed: DIMMED_PALETTE }))('%s', (_, palette) => {
  test.each(['text', 'muted', 'accent', 'danger'] as const)(
    '%s is readable on every ground',
    (tone) => {
      for (const ground of [...palette.gradient, palette.page, palette.card, palette.tint]) {
        expect(contrast(palette[tone], ground)).toBeGreaterThanOrEqual(WCAG_AA);
      }
    },
  );

  test.each([...ACTIVITIES])('$label stands out on every ground, and carries a digit', ({ id }) => {
    for (const ground of [palette.page, palette.card, palette.tint]) {
      expect(contrast(palette[id], ground)).toBeGreaterThanOrEqual(3.95);
    }
    expect(contrast(palette.onAccent, palette[id])).toBeGreaterThanOrEqual(WCAG_AA);
  });

  test('a label is readable on the accent, and on a toast', () => {
    expect(contrast(palette.onToast, palette.toast)).toBeGreaterThanOrEqual(WCAG_AA);
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(WCAG_AA);
  });
});
