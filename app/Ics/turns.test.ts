import { vcalendar, vevent } from '@test/calendars';
import { aContext, anEvent, aPlan } from '@test/plans';

import { exportFiles, importCalendar } from './index';

const EVENTS = Array.from({ length: 100 }, (_, nth) =>
  anEvent(`${nth}`, '2027-01-06T09:00', '10:00'),
);
const FILE = vcalendar(...EVENTS.map(({ id }) => vevent(`UID:${id} | DTSTART:20270106`)));
const WORK = [
  ['an import', (pacing) => importCalendar(FILE, aPlan(), aContext(), pacing)],
  ['an export', (pacing) => exportFiles(aPlan(EVENTS), aContext(), undefined, pacing)],
];

/** Makes each step of the work take this long. */
function eachStepTakes(ms) {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += ms));
}

afterEach(() => jest.restoreAllMocks());

describe.each(WORK)('%s', (_name, start) => {
  test('pauses by the time that has passed, and its progress only rises', async () => {
    const shares = [];
    eachStepTakes(0);
    await start({ onProgress: (share) => shares.push(share) });
    expect(shares).toEqual([]);

    eachStepTakes(5);
    await start({ onProgress: (share) => shares.push(share) });
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect([shares[0] < 0.1, shares.at(-1) > 0.8, shares.at(-1) <= 1]).toEqual([true, true, true]);
  });

  test('stops at its next pause when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    eachStepTakes(5);
    await expect(start({ signal: controller.signal, onProgress })).rejects.toThrow('Cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
