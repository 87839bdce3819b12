import { EVENT_COLORS } from '@Planner/categories';
import { holdsFor } from '@test/properties';
import { colord } from 'colord';
import fc from 'fast-check';

import { inkOn, quieter } from './Ink';
import { THEMES } from './Theme';

const contrastOn = (fill) => colord(fill).contrast(inkOn(fill));

test('text is readable on any colour', () => {
  holdsFor(
    [fc.integer({ min: 0, max: 0xffffff })],
    (value) => {
      expect(contrastOn(`#${value.toString(16).padStart(6, '0')}`)).toBeGreaterThanOrEqual(4.5);
    },
    1000,
  );
});

test.each(Object.entries(THEMES))(
  'in the %s theme a past event is quieter, under the same ink',
  (_name, theme) => {
    for (const color of Object.values(EVENT_COLORS)) {
      const quiet = quieter(color, theme);
      expect(colord(quiet).contrast(theme.track)).toBeLessThan(colord(color).contrast(theme.track));
      expect(inkOn(quiet)).toBe(inkOn(color));
    }
  },
);
