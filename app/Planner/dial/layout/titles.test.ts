import { anyDial, anyDialWith, dialFor, dialOf } from '@test/dials';
import { fourteenBlocks, sixteenMeetings } from '@test/fullDays';
import { anEvent } from '@test/plans';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { isAllDay } from '../../time/days';
import { inPaintOrder } from './arcs';
import { angleOf, degreesOf, pointAt, radiusOf, toRadians, turnBetween } from './geometry';
import { lettersOf, widthInEms } from './textWidth';
import { isFlipped, titleSector, titlesFor } from './titles';

/** The dial of a 390 dp phone. */
const PHONE = { size: 379 };
const anyScale = fc.constantFrom(0.9, 1, 1.3);
const anyHand = fc.integer({ min: -1, max: 359 });

/** Few words, so that titles often begin or end alike. */
const anyAlikeTitle = fc
  .array(fc.constantFrom('Client:', 'Sprint', 'Acme', 'Acorn', 'review', 'reviewers', '1', '2'), {
    minLength: 1,
    maxLength: 4,
  })
  .map((words) => words.join(' '));
const anyTitledDial = fc.oneof(anyDial, anyDialWith(anyAlikeTitle));

/** Each drawn title, with its arc and the words that it stands for. */
const drawn = (arcs, scale = 1, hand?) =>
  titlesFor(inPaintOrder(arcs), scale, hand).map((title) => {
    const arc = arcs.find(({ key }) => key === title.key);
    const { occurrence } = arc;
    const full = isAllDay(occurrence) ? `All day · ${occurrence.title}` : occurrence.title;
    return { title, arc, full, isCut: title.text.includes('…') };
  });

const onOneDay = (...events) =>
  events.map(([title, start, end]) => anEvent(title, `2027-01-06T${start}`, end));
const textsOf = (events, options = PHONE) =>
  drawn(dialFor(events, options).arcs).map(({ title }) => title.text);

/** The corners of a title's letters. */
function cornersOf({ run, angle, radius, length, fontSize, lines }) {
  const half = (fontSize * (1 + (lines - 1) * 1.2)) / 2;
  return [-1, 1].flatMap((along) =>
    [-1, 1].map((across) => {
      if (run === 'curved')
        return pointAt(angle + degreesOf((along * length) / 2, radius), radius + across * half);
      const [radial, around] = run === 'across' ? [length / 2, half] : [half, length / 2];
      const { x, y } = pointAt(angle, radius + along * radial);
      const turn = toRadians(angle);
      return { x: x + across * around * Math.cos(turn), y: y + across * around * Math.sin(turn) };
    }),
  );
}

test('a title never spills out of its arc', () => {
  holdsFor([anyTitledDial, anyScale, anyHand], ({ arcs }, scale, hand) => {
    for (const { title, arc } of drawn(arcs, scale, hand)) {
      for (const line of title.text.split('\n')) {
        expect(widthInEms(line) * title.fontSize).toBeLessThan(title.room + 1e-6);
      }
      for (const corner of cornersOf(title)) {
        expect(radiusOf(corner)).toBeGreaterThan(arc.inner);
        expect(radiusOf(corner)).toBeLessThan(arc.outer);
        expect(Math.abs(turnBetween((arc.from + arc.to) / 2, angleOf(corner)))).toBeLessThan(
          (arc.to - arc.from) / 2,
        );
      }
    }
  });
});

test('a long arc’s title curves, a narrow one’s runs across, and joined scripts stay straight', () => {
  const { arcs } = dialOf([
    'Sleep 01:00 05:00',
    'Standup 09:00 09:30',
    'اجتماع 11:00 15:00',
    'Gymnastics 18:00 19:00',
    'Pill 22:00 22:05',
  ]);
  expect(titlesFor(arcs, 1).map((title) => [title.text, title.run, isFlipped(title)])).toEqual([
    ['Sleep', 'curved', false],
    ['Standup', 'across', false],
    ['اجتماع', 'along', true],
    ['Gymnastics', 'across', true],
  ]);
});

test('a title is whole, or cut to at least four letters and like no other', () => {
  const squeezed = (text) => text.replace(/\s/g, '');
  holdsFor([anyTitledDial, anyScale], ({ arcs }, scale) => {
    const titles = drawn(arcs, scale);
    for (const { title, full, isCut } of titles) {
      if (isCut) {
        const letters = lettersOf(title.text).filter((one) => /[\p{L}\p{N}\p{So}]/u.test(one));
        expect(letters.length).toBeGreaterThanOrEqual(4);
      } else expect(squeezed(title.text)).toBe(squeezed(full));
      const alike = titles.filter((other) => squeezed(other.title.text) === squeezed(title.text));
      expect(alike.filter((other) => other.full !== full)).toEqual([]);
    }
  });
});

test('a title is not cut where it could wrap', () => {
  holdsFor([anyTitledDial, anyScale], ({ arcs }, scale) => {
    for (const { title, full, isCut } of drawn(arcs, scale)) {
      // Whatever fits the lines that it was given, at a word a line, is shown whole.
      const words = full.split(' ');
      const fits = (word) => widthInEms(word) * title.fontSize <= title.room;
      if (words.length <= title.lines && words.every(fits)) expect(isCut).toBe(false);
    }
  });
  holdsFor([fc.integer({ min: 1, max: 20 }), anyAlikeTitle], (hour, words) => {
    const title = words.split(' ').slice(0, 3).join(' ');
    const at = (hours) => `${String(hours).padStart(2, '0')}:00`;
    const [text] = textsOf(onOneDay([title, at(hour), at(hour + 2)]));
    expect(text.replaceAll('\n', ' ')).toBe(title);
  });
});

test('a wrapped title’s lines are even', () => {
  expect(textsOf(onOneDay(['Dinner with Ana', '19:00', '21:00']))).toEqual(['Dinner\nwith Ana']);
});

test('titles that begin alike show where they differ', () => {
  const events = onOneDay(
    ['Client meeting: Acme', '09:00', '09:30'],
    ['Client meeting: Birch', '10:00', '10:30'],
    ['Retrospectives 1', '11:00', '11:30'],
    ['Retrospectives 2', '12:00', '12:30'],
  );
  expect(textsOf(events)).toEqual(['…Acme', '…Birch', 'Retrospec…1', 'Retrospec…2']);
});

test('a lone half hour shows ten letters on a 390 dp phone, at any time of day', () => {
  for (let hour = 0; hour < 24; hour++) {
    const at = (minutes) => `${String(hour).padStart(2, '0')}:${minutes}`;
    expect(textsOf(onOneDay(['Orthopedic', at('15'), at('45')]))).toEqual(['Orthopedic']);
  }
});

test.each([
  ['16 meetings', sixteenMeetings(), 13],
  ['14 blocks', fourteenBlocks(), 14],
])('a day of %s shows most names whole on a 390 dp phone', (_name, events, least) => {
  expect(textsOf(events).filter((text) => !text.includes('…')).length).toBeGreaterThanOrEqual(
    least,
  );
});

test('a title steps aside for the hand, but only if it loses nothing', () => {
  const { arcs } = dialOf(['Work 10:00 14:00']);
  const { from, to } = titleSector(titlesFor(arcs, 1, 178)[0]);
  expect([from > 178, to < 210]).toEqual([true, true]);

  holdsFor([anyTitledDial, anyScale, anyHand], ({ arcs: any }, scale, hand) => {
    const looks = (at?) =>
      drawn(any, scale, at).map(({ title, isCut }) => [title.key, title.fontSize, isCut]);
    expect(looks(hand)).toEqual(looks());
  });
});
