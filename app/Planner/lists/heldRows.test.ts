import { aPlan } from '../../../test/plans';
import { rowsAt, today, wordsOf } from '../../../test/weeks';
import { heldRows } from './heldRows';

const rowsOf = (...times) =>
  rowsAt(aPlan(times.map((text) => today(...text.split(' ')))), '2027-01-06T10:05Z');

function held(before, pressed, after) {
  const index = before.findIndex(({ key }) => key === pressed);
  return heldRows(before.slice(0, index + 1), after, after);
}

test('an event delayed past another keeps its place and its buttons, with new words', () => {
  const before = rowsOf('A 10:08 10:30', 'B 10:30 11:30');
  const rows = held(before, 'A', rowsOf('A 10:38 11:00', 'B 10:30 11:30'));
  expect(wordsOf(rows)).toEqual(['01-06', 'A: in 33m', 'B: in 25m']);
  expect(rows[1]).toMatchObject({ role: 'next', note: { text: 'Overlaps B' } });
});

test('an ended event that is extended stays a slim row', () => {
  const before = rowsOf('A 09:00 10:00', 'B 10:00 11:00');
  const rows = held(before, 'A', rowsOf('A 09:00 10:15', 'B 10:00 11:00'));
  expect(rows.map(({ kind }) => kind)).toEqual(['day', 'ended', 'card']);
  expect(rows[1].status).toBe('Now · 10m left');
});

test('a card above the pressed one keeps its note, and so its height', () => {
  const before = rowsOf('A 10:00 11:00', 'B 10:50 11:30');
  const rows = held(before, 'B', rowsOf('A 10:00 11:00', 'B 11:05 11:45'));
  expect(rows.map(({ note }) => note?.text)).toEqual([undefined, 'Overlaps B', undefined]);
});
