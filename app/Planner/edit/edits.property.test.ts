import { aContext, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { anySeries } from '@test/series';
import fc from 'fast-check';

import { eventSchema, exceptionSchema, FREQUENCIES, seriesIdOf } from '../plan';
import { eventById } from '../records/records';
import { ruleDayOf } from '../repeat/exceptions';
import { isSameOccurrence, occurrencesBetween } from '../repeat/occurrences';
import { hasRuleDay } from '../repeat/ruleDays';
import { toTimes } from '../time/days';
import { deleteOccurrence, editOccurrence } from './edits';
import { scopesFor } from './scopes';

const all = (plan) => occurrencesBetween(plan, '2015-01-01', '2300-01-01');
const looks = (occurrences) =>
  occurrences.map(({ title, startAt, endAt }) => `${startAt} ${endAt} ${title}`).sort();
const sometimes = (arbitrary, otherwise) => fc.oneof(fc.constant(otherwise), arbitrary);

const anyStep = fc.record({
  pick: fc.nat(),
  scope: fc.constantFrom('this', 'following', 'all'),
  kind: fc.constantFrom('edit', 'edit', 'edit', 'edit', 'delete', 'repeat'),
  days: sometimes(fc.integer({ min: -40, max: 40 }), 0),
  minutes: sometimes(fc.integer({ min: -300, max: 300 }), 0),
  duration: sometimes(fc.integer({ min: 5, max: 1440 }), null),
  title: sometimes(fc.constantFrom('B', 'C', 'D'), null),
  freq: fc.constantFrom(null, ...FREQUENCIES),
});

function changesFor(target, { days, minutes, duration, title, kind, freq }, count) {
  const startMinute = target.startMinute + days * 1440 + minutes;
  const endMinute = startMinute + (duration ?? target.endMinute - target.startMinute);
  return {
    ...toTimes({ startMinute, endMinute }),
    title: title ?? target.title,
    ...(kind === 'repeat' && { recurrence: freq && repeat(freq, { count }) }),
  };
}

const seriesOf = (plan, { eventId }) => {
  const event = eventById(plan, eventId);
  return event.recurrence ? `series ${seriesIdOf(event)}` : eventId;
};

const isReached = (plan, target, scope) => (other) =>
  seriesOf(plan, other) === seriesOf(plan, target) &&
  {
    this: isSameOccurrence(other, target),
    following: other.startMinute >= target.startMinute,
    all: true,
  }[scope];

/** Moved to an earlier date, such a series gains the months that it skipped. */
const skipsMonths = ({ recurrence, startAt }) =>
  ({ monthly: /-(29|30|31)T/, yearly: /-02-29T/ })[recurrence?.freq]?.test(startAt);

function expectTidy(plan) {
  for (const event of plan.events) expect(eventSchema.strict().parse(event)).toEqual(event);
  expect(new Set(plan.events.map(({ id }) => id)).size).toBe(plan.events.length);
  const ruleDays = plan.exceptions.map(
    (exception) => `${exception.eventId} ${ruleDayOf(exception)}`,
  );
  expect(new Set(ruleDays).size).toBe(ruleDays.length);
  for (const exception of plan.exceptions) {
    expect(exceptionSchema.parse(exception)).toEqual(exception);
    expect(
      hasRuleDay(
        plan.events.find(({ id }) => id === exception.eventId),
        ruleDayOf(exception),
      ),
    ).toBe(true);
  }
}

function checkedStep(plan, step) {
  const before = all(plan);
  const target = before[step.pick % before.length];
  const spared = before.filter((other) => !isReached(plan, target, step.scope)(other));
  if (step.kind === 'delete') {
    const next = deleteOccurrence(plan, target, step.scope, aContext());
    expect(looks(all(next))).toEqual(looks(spared));
    return next;
  }

  // A count is the whole series', so this one leaves room for every day that it has had.
  const changes = changesFor(target, step, before.length + plan.exceptions.length + 5);
  const apply = () => editOccurrence(plan, target, changes, step.scope, aContext());
  if (
    target.recurrence &&
    !scopesFor(plan, target, changes, aContext()).scopes.includes(step.scope)
  ) {
    expect(apply).toThrow();
    return plan;
  }
  const next = apply();
  const after = all(next);
  expect(looks(after)).toEqual(expect.arrayContaining(looks(spared)));
  if (step.kind === 'edit') {
    if (plan.events.some(skipsMonths)) expect(after.length).toBeGreaterThanOrEqual(before.length);
    else expect(after).toHaveLength(before.length);
    expect(looks(after)).toContain(looks([changes])[0]);
  } else {
    // No edit of another occurrence is lost, whatever the new repeat.
    const ownTitles = plan.exceptions
      .filter((one) => one.override?.title && !isSameOccurrence(one, target))
      .map(({ override }) => override.title);
    expect(after.map(({ title }) => title)).toEqual(expect.arrayContaining(ownTitles));
    const mayWait = step.freq === 'weekdays';
    const isPastEnd =
      step.freq !== null &&
      after.every(
        ({ recurrence, originalStart }) => !recurrence || originalStart < changes.startAt,
      );
    if (!mayWait && !isPastEnd && step.freq !== target.recurrence?.freq)
      expect(looks(after)).toContain(looks([changes])[0]);
  }
  return next;
}

test('over any edits, each lands where it was put, spares what is out of scope and loses nothing', () => {
  holdsFor(
    [anySeries(['until', 'count']), fc.array(anyStep, { minLength: 3, maxLength: 10 })],
    (event, steps) => {
      let plan = aPlan([event]);
      for (const step of steps) {
        if (plan.events.length === 0) return;
        const [given, copy] = [plan, JSON.stringify(plan)];
        plan = checkedStep(plan, step);
        expect(JSON.stringify(given)).toBe(copy);
        expectTidy(plan);
      }
    },
    200,
  );
});
