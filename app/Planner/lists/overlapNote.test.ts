import { aPlan } from '../../../test/plans';
import { holdsFor } from '../../../test/properties';
import { anyPlan, everyOccurrence, today } from '../../../test/weeks';
import { overlapNote, overlapNotes } from './overlapNote';

function notes(...times) {
  const all = everyOccurrence(aPlan(times.map((text) => today(...text.split(' ')))));
  return all.map((one) => overlapNote(one, all)?.text);
}

test('an overlap names the other event, and counts any more', () => {
  expect(notes('A 10:00 12:00', 'B 10:30 11:00', 'C 11:00 13:00')).toEqual([
    'Overlaps B and 1 more',
    'Overlaps A',
    'Overlaps A',
  ]);
});

test('a list gives each event the note that the dial gives its times', () => {
  holdsFor([anyPlan], (plan) => {
    const all = everyOccurrence(plan);
    for (const [one, note] of overlapNotes(all)) {
      const { startMinute, endMinute } = one;
      const others = all.filter((other) => other !== one);
      expect(note).toEqual(overlapNote({ startMinute, endMinute }, others));
    }
  });
});

test('events that touch, and all-day events, overlap nothing', () => {
  expect(notes('Fair 00:00 23:59', 'A 10:00 11:00', 'B 11:00 12:00').filter(Boolean)).toEqual([]);
});

test('an event wholly inside four hours or more is during it', () => {
  expect(notes('Shift 09:00 13:00', 'Tea 12:30 13:00')).toEqual([undefined, 'During Shift']);
  expect(notes('Shift 09:00 12:59', 'Tea 10:00 11:00')[1]).toBe('Overlaps Shift');
  expect(notes('Shift 09:00 13:00', 'Tea 12:30 13:05')[1]).toBe('Overlaps Shift');
});

test('a clash inside a block is still flagged, as are two blocks at the same times', () => {
  expect(notes('Shift 09:00 17:00', 'A 10:00 11:00', 'B 10:30 11:30')[1]).toBe('Overlaps B');
  expect(notes('A 09:00 17:00', 'B 09:00 17:00')).toEqual(['Overlaps B', 'Overlaps A']);
});
