import { EVENT_COLORS } from '@Planner/categories';
import { holdsFor } from '@test/properties';
import { colord, extend } from 'colord';
import lab from 'colord/plugins/lab';
import fc from 'fast-check';

import { inkOn, paintFor } from './Ink';
import { THEMES } from './Theme';

extend([lab]);

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const contrastOn = (fill) => colord(fill).contrast(inkOn(fill));

test('text is readable on any colour', () => {
  holdsFor(
    [anyColor],
    (color) => {
      expect(contrastOn(color)).toBeGreaterThanOrEqual(4.5);
    },
    1000,
  );
});

describe.each(Object.entries(THEMES))('in the %s theme', (_name, theme) => {
  test('a title reads on every shade of an arc, and on its elapsed part', () => {
    holdsFor([anyColor, fc.constantFrom(0, 1, 2), fc.boolean()], (color, shade, isPast) => {
      const { fill, elapsed, ink } = paintFor(color, shade, isPast, theme);
      expect(colord(fill).contrast(ink)).toBeGreaterThanOrEqual(4.5);
      expect(colord(elapsed).contrast(ink)).toBeGreaterThanOrEqual(4.5);
    });
  });

  test.each(Object.entries(EVENT_COLORS))(
    '%s has a clear past, and clear neighbours',
    (_, color) => {
      const fillOf = (shade, isPast) => colord(paintFor(color, shade, isPast, theme).fill);
      const strength = (fill) => fill.delta(theme.background);
      // A delta of 0.02 is the least that the eye tells apart.
      for (const isPast of [false, true]) {
        expect(fillOf(0, isPast).delta(fillOf(1, isPast))).toBeGreaterThan(0.04);
      }
      for (const shade of [0, 1, 2]) {
        expect(strength(fillOf(shade, true))).toBeLessThan(strength(fillOf(shade, false)) * 0.7);
      }
      const { fill, elapsed } = paintFor(color, 0, false, theme);
      expect(colord(elapsed).delta(fill)).toBeGreaterThan(0.08);
    },
  );
});
