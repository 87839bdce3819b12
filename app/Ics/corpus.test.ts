import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { aContext, aPlan } from '@test/plans';

import { occurrencesBetween } from '../Planner/repeat/occurrences';
import { addDays, toDay, toMinute, toWallClock } from '../Planner/time/days';
import { decodeCalendar, importCalendar } from './index';

// Public files from real exporters, each with its true occurrences. They are not in the project.
const CORPUS = path.join(__dirname, '../../../shared/ics-corpus');
const names = existsSync(CORPUS) ? readdirSync(CORPUS).filter((name) => name.endsWith('.ics')) : [];
const UNSUPPORTED = /^(rdate|rrule:(?!literal|redundant).*)$/;

/** A true occurrence as the blocks of at most 24 hours that the app keeps. */
function blocksOf({ title, start, end, allDay }) {
  const line = (from, to) => `${from} ${to} ${title?.trim() || 'Untitled'}`;
  if (allDay) {
    const days = Array.from({ length: Math.max(1, toDay(end) - toDay(start)) }, (_, day) =>
      addDays(start, day),
    );
    return days.map((day) => line(`${day}T00:00`, `${day}T23:59`));
  }
  const last = start === end ? toMinute(end) + 5 : toMinute(end);
  const blocks = [];
  for (let minute = toMinute(start); minute < last; minute += 1440) {
    blocks.push(line(toWallClock(minute), toWallClock(Math.min(minute + 1440, last))));
  }
  return blocks;
}

if (names.length === 0) test.skip('the corpus of real calendar files is not here', () => {});

for (const name of names) {
  const { window, zones, disputed, features } = JSON.parse(
    readFileSync(path.join(CORPUS, name.replace(/ics$/, 'expected.json')), 'utf8'),
  );
  const runs = Object.keys(zones).flatMap((zone) => [
    [zone, false],
    [zone, true],
  ]);
  test.each(runs)(`${name} in %s, with all dates: %s`, async (timeZone, allDates) => {
    const text = await decodeCalendar(readFileSync(path.join(CORPUS, name)));
    const context = aContext({ timeZone, now: `${window.from}T00:00` });
    if (features.includes('vtodo-only')) {
      return expect(importCalendar(text, aPlan(), context)).rejects.toThrow('no events');
    }

    const { plan, simplified, skipped } = await importCalendar(text, aPlan(), context, {
      allDates,
    });
    expect(skipped).toEqual([]);
    const mayBeSimplified = features.some((feature) => UNSUPPORTED.test(feature));
    expect(
      simplified.filter(({ reason }) => !mayBeSimplified && !/over 24 hours/.test(reason)),
    ).toEqual([]);

    const isExact = (uid, title) =>
      allDates || !simplified.some((one) => (one.uid ? one.uid === uid : one.title === title));
    const counts = (line) => line >= window.from && line < window.to;
    const uids = new Map(plan.events.map(({ id, icsUid }) => [id, icsUid]));
    const found = occurrencesBetween(plan, window.from, window.to)
      .filter(({ eventId, title }) => isExact(uids.get(eventId), title))
      .map(({ startAt, endAt, title }) => `${startAt} ${endAt} ${title}`);
    // The disputed days are Outlook's last bin days, which are real.
    const inFile = new Set(
      [...zones[timeZone], ...disputed[timeZone]].map((one) => JSON.stringify(one)),
    );
    const truth = [...inFile]
      .map((one) => JSON.parse(one))
      .filter(({ uid, title }) => isExact(uid, title))
      .flatMap(blocksOf);
    expect(found.filter(counts).sort()).toEqual(truth.filter(counts).sort());

    const again = await importCalendar(text, plan, context);
    expect([again.added, again.overwritten, again.warnings, again.plan]).toEqual([0, [], [], plan]);
  });
}
