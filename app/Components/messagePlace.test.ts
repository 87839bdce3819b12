import { messagePlace } from './messagePlace';

const FLOOR = 600;
const TABS_TOP = FLOOR - 64;

/** The message's top and bottom, down a window with no safe areas. */
function extent(height, room, fingerY = null, hasFootBar = true) {
  const { edge, distance, minHeight } = messagePlace({
    height,
    floorY: FLOOR,
    room,
    hasFootBar,
    fingerY,
  });
  const drawn = Math.max(height, minHeight);
  return edge === 'top'
    ? [distance, distance + drawn]
    : [FLOOR - distance - drawn, FLOOR - distance];
}

test('a message sits above the tab bar where there is room', () => {
  expect(extent(48, null)).toEqual([TABS_TOP - 56, TABS_TOP - 8]);
  expect(extent(100, { below: 110, above: 122 })).toEqual([TABS_TOP - 108, TABS_TOP - 8]);
});

test('with no tab bar it sits at the foot, unless the finger is there', () => {
  expect(extent(48, null, null, false)).toEqual([FLOOR - 56, FLOOR - 8]);
  expect(extent(48, null, FLOOR - 30, false)[1]).toBeLessThan(FLOOR - 30 - 22);
});

test('otherwise a short one takes the week strip, and a tall one the whole header', () => {
  expect(extent(48, { below: 0, above: 122 })).toEqual([60, 122]);
  expect(extent(100, { below: 60, above: 122 })).toEqual([4, 122]);
});

test('however far the page is scrolled, a short one covers neither the dial nor the rows', () => {
  for (let scrolled = 0; scrolled < 200; scrolled++) {
    const [top, bottom] = extent(48, { below: scrolled, above: 122 - scrolled });
    expect(bottom <= 122 - scrolled || top >= TABS_TOP - scrolled).toBe(true);
  }
});

test('it keeps off a control that may be tapped again, wherever that is', () => {
  for (let fingerY = 200; fingerY < FLOOR; fingerY++) {
    for (const room of [null, { below: 200, above: 122 }]) {
      const [top, bottom] = extent(100, room, fingerY);
      expect(bottom <= fingerY - 22 || top >= fingerY + 22).toBe(true);
    }
  }
});
