import { describe, expect, test } from 'vitest';
import { palettes } from '../colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const tones = ['link', 'success', 'warning', 'danger'];
  const grounds = [palette.page, palette.card, palette.inset, ...palette.backdrop];

  test.each(['text', 'textSecondary', ...tones])('%s is readable on every ground', (role) => {
    for (const ground of [...grounds, palette[`${role}Tint`] ?? palette.page]) {
      expect(contrast(palette[role], ground), ground).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('a button label is readable, and an input outline visible', () => {
    expect(contrast(palette.button, palette.buttonLabel)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.inputOutline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
