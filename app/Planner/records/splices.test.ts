import fc from 'fast-check';

import { SEED } from '../../../test/properties';
import { recordsChanged, splicesBetween } from './splices';

const RECORDS = Array.from({ length: 120 }, (_, id) => ({ id }));

test('the splices turn any collection into any other', () => {
  const anyCollection = fc.oneof(fc.subarray(RECORDS), fc.shuffledSubarray(RECORDS));
  fc.assert(
    fc.property(anyCollection, anyCollection, (before, after) => {
      const result = [...before];
      for (const { at, removed, added } of [...splicesBetween(before, after)].reverse()) {
        expect(result.splice(at, removed.length, ...added)).toEqual(removed);
      }
      expect(result).toEqual(after);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('records that were left alone are not among the changed, however many went around them', () => {
  const [edited, appended] = [{ id: 1 }, { id: 120 }];
  const gone = RECORDS.filter(({ id }) => id > 10 && id % 2 === 0);
  const after = [...RECORDS.filter((record) => !gone.includes(record)), appended];
  after[1] = edited;
  expect(recordsChanged(RECORDS, after)).toEqual({
    removed: [RECORDS[1], ...gone],
    added: [edited, appended],
  });
});
