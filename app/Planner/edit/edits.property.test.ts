import { aContext, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { anySeries } from '@test/series';
import fc from 'fast-check';

import { eventSchema, exceptionSchema, FREQUENCIES } from '../plan';
import { ruleDayOf } from '../repeat/exceptions';
import { occurrencesBetween } from '../repeat/occurrences';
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

function changesFor(target, { days, minutes, duration, title, kind, freq }) {
  const startMinute = target.startMinute + days * 1440 + minutes;
  const endMinute = startMinute + (duration ?? target.endMinute - target.startMinute);
  return {
    ...toTimes({ startMinute, endMinute }),
    title: title ?? target.title,
    ...(kind === 'repeat' && { recurrence: freq && repeat(freq, { count: 20 }) }),
  };
}

const isReached = (target, scope) => (other) =>
  other.eventId === target.eventId &&
  {
    this: ruleDayOf(other) === ruleDayOf(target),
    following: ruleDayOf(other) >= ruleDayOf(target),
    all: true,
  }[scope];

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
  const spared = before.filter((other) => !isReached(target, step.scope)(other));
  if (step.kind === 'delete') {
    const next = deleteOccurrence(plan, target, step.scope, aContext());
    expect(looks(all(next))).toEqual(looks(spared));
    return next;
  }

  const changes = changesFor(target, step);
  const apply = () => editOccurrence(plan, target, changes, step.scope, aContext());
  if (!scopesFor(target, changes).scopes.includes(step.scope)) {
    expect(apply).toThrow();
    return plan;
  }
  const next = apply();
  const after = all(next);
  expect(looks(after)).toEqual(expect.arrayContaining(looks(spared)));
  if (step.kind === 'edit') {
    expect(after).toHaveLength(before.length);
    expect(looks(after)).toContain(looks([changes])[0]);
  } else {
    // No edit of another occurrence is lost, whatever the new repeat.
    const ownTitles = plan.exceptions
      .filter((one) => one.override?.title && !isReached(target, 'this')(one))
      .map(({ override }) => override.title);
    expect(after.map(({ title }) => title)).toEqual(expect.arrayContaining(ownTitles));
    const mayWaitOrEnd = step.freq === 'weekdays' || step.freq === target.recurrence?.freq;
    if (!mayWaitOrEnd) expect(looks(after)).toContain(looks([changes])[0]);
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
    500,
  );
});
