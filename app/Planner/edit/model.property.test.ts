import { aContext, anEvent, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { anyChosenDays } from '@test/series';
import {
  dateInMonth,
  deleted,
  edited,
  isSameTime,
  liveItems,
  lookOf,
  newModel,
  reachOf,
  seriesDayFor,
  weekday,
} from '@test/seriesModel';
import fc from 'fast-check';

import { occurrencesBetween } from '../repeat/occurrences';
import { lastRuleDay, ruleOf } from '../repeat/ruleDays';
import { formatRange, formatShortDate, formatWeekday } from '../text/format';
import { deleteQuestion, editQuestion } from '../text/scopeText';
import { toDay, toDayId, toTimes } from '../time/days';
import { deleteOccurrence, editOccurrence } from './edits';
import { deleteScopesFor, scopesFor } from './scopes';
import { wholeRepeatOf } from './wholeSeries';

const TODAY = toDay('2027-01-06');
const LAST_DATE_IN_EVERY_MONTH = 28;
const RUNS = Number(process.env.RUNS ?? 250);

const often = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const anyPattern = fc.record({
  freq: fc.constantFrom('daily', 'weekdays', 'weekly', 'weekly', 'biweekly', 'monthly'),
  days: often(anyChosenDays),
});
const anyStep = fc.record({
  pick: fc.nat(),
  scope: fc.constantFrom('this', 'following', 'all'),
  kind: fc.oneof(
    { weight: 12, arbitrary: fc.constant('edit') },
    { weight: 7, arbitrary: fc.constantFrom('pattern', 'pattern', 'ending', 'back', 'delete') },
    { weight: 1, arbitrary: fc.constantFrom('stop', 'delete') },
  ),
  days: often(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -25, max: 25 }))),
  start: often(fc.constantFrom(0, 540, 660, 1380)),
  length: often(fc.constantFrom(60, 90)),
  title: often(fc.constantFrom('A', 'B', 'C')),
  location: often(fc.constantFrom('', 'B2')),
  pattern: anyPattern,
  count: often(fc.integer({ min: 2, max: 16 })),
  reach: fc.integer({ min: -5, max: 40 }),
});
const anyHistory = [
  anyPattern,
  fc.integer({ min: TODAY, max: TODAY + 22 }),
  fc.array(anyStep, { maxLength: 40, size: 'max' }),
];

const takesDays = ({ freq }) => freq.endsWith('weekly');
const namedDays = (pattern, day) => ({
  freq: pattern.freq,
  days: takesDays(pattern) ? (pattern.days ?? [weekday(day)]) : null,
});
const recurrenceOf = (pattern, { count, until }) => ({
  ...repeat(pattern.freq, count ? { count } : { until: toDayId(until) }),
  ...(takesDays(pattern) && pattern.days && { days: pattern.days }),
});
const spanOf = ({ day, time }) => ({
  startMinute: day * 1440 + time.start,
  endMinute: day * 1440 + time.start + time.length,
});
const line = ({ startAt, endAt, title, location }, repeats) =>
  `${startAt} ${endAt} ${title} ${location} ${repeats ? 'repeats' : 'single'}`;
const lineOf = (item, repeats = true) =>
  line({ ...lookOf(item), ...toTimes(spanOf(lookOf(item))) }, repeats);
const linesOf = (model) =>
  [
    ...liveItems(model).map((item) => lineOf(item)),
    ...model.singles.map((item) => lineOf(item, false)),
  ].sort();
const shown = (plan, from = '2026-01-01', to = '2030-01-01') => occurrencesBetween(plan, from, to);

function wantedOf(open, step) {
  const was = lookOf(open);
  const isPlain = step.kind !== 'edit' && step.pick % 3 > 0;
  const { days, start, length, title, location } = isPlain ? {} : step;
  const day = step.kind === 'back' ? open.day : was.day + (days ?? 0);
  const ending = step.count ? { count: step.count } : { until: day + step.reach };
  const pattern = namedDays(step.pattern, day === was.day ? open.day : day);
  return {
    day,
    time: { start: start ?? was.time.start, length: length ?? was.time.length },
    title: title ?? was.title,
    location: location ?? was.location,
    ...{ stop: { stops: true }, ending: { ending }, pattern: { pattern, ending } }[step.kind],
  };
}

const isInOrder = ({ items }) => items.every((item, index) => !(items[index - 1]?.day >= item.day));

/** Parts overlap once a later one is moved back over an earlier one. */
function hasOverlap({ events }) {
  const rules = events.filter(({ recurrence }) => recurrence).map(ruleOf);
  return rules.some((a) =>
    rules.some(
      (b) => a !== b && a.cadence.first <= b.cadence.first && b.cadence.first <= lastRuleDay(a),
    ),
  );
}

/** Leaves out steps for which a plain list has no one obvious result. The examples cover those. */
function isObvious(plan, model, open, wanted, scope, next) {
  const { pattern, ending, day } = wanted;
  const patterns = [pattern, ...model.items.map(({ usual }) => usual)];
  const isLateInMonth = [day, open.day, seriesDayFor(open, day)].some(
    (one) => dateInMonth(one) > LAST_DATE_IN_EVERY_MONTH,
  );
  if (isLateInMonth && patterns.some((one) => one?.freq === 'monthly')) return false;
  if (!ending) return true;

  const isMoved = day !== lookOf(open).day;
  const keepsDays = String(open.usual.days?.toSorted()) === String(pattern?.days ?? undefined);
  if (pattern?.freq === open.usual.freq && (isMoved || keepsDays)) return false;
  const spared = model.items.filter((item) => !reachOf(open, scope)(item));
  if (pattern && spared.some((item) => item.day >= day)) return false;
  const isShifted = !pattern && seriesDayFor(open, day) !== open.day;
  const isShiftedWhole =
    !isShifted ||
    (plan.events.length === 1 && !(open.usual.days?.length > 1) && wanted.day > open.day);
  return isShiftedWhole && !hasOverlap(plan) && isInOrder(next);
}

const number = (words, pattern) => Number(words.match(pattern)?.[1] ?? 0);
const dateWords = (day) => formatShortDate(day, TODAY);
const lastShown = (items) => Math.max(...items.map((item) => lookOf(item).day));

function expectTally(words, items, scope) {
  expect(number(words, /^(\d+) event/)).toBe(items.length);
  if (items.length === 1) expect(words).toContain(`, on ${dateWords(lastShown(items))}`);
  else if (items.length > 1 && scope === 'following') {
    expect(words).toContain(`, to ${dateWords(lastShown(items))}`);
  }
}

function expectTrueWords(words, model, open, wanted, scope, next, changesRepeat) {
  const isReached = reachOf(open, scope);
  const before = new Map(model.items.map((item) => [item.id, item]));
  const after = liveItems(next);
  // An added event is a copy of the series' last one, and changes only if that one does.
  const last = before.get(next.items.findLast(({ id }) => before.has(id))?.id);
  const isEndingAlone = lineOf(open) === line({ ...wanted, ...toTimes(spanOf(wanted)) }, true);
  const inScope = after.filter((item) =>
    before.has(item.id)
      ? isReached(before.get(item.id))
      : wanted.pattern || isReached(isEndingAlone ? item : last),
  );
  const others = inScope.filter(({ id }) => id !== open.id);
  const changed = after.filter(
    (item) => before.has(item.id) && lineOf(item) !== lineOf(before.get(item.id)),
  );
  const singles = next.singles.slice(model.singles.length);
  const survivors = new Set([...after, ...singles].map(({ id }) => id));
  const was = lookOf(open);

  if (!wanted.stops) expectTally(words, changesRepeat ? inScope : changed, scope);
  expect(number(words, /(\d+) (?:is|are) removed/)).toBe(
    liveItems(model).filter(({ id }) => !survivors.has(id)).length,
  );
  expect(number(words, /(\d+) (?:is|are) left as/)).toBe(singles.length - (wanted.stops ? 1 : 0));
  expect(number(words, /(\d+) keeps? \w+ own time/)).toBe(
    isSameTime(was.time, wanted.time) ? 0 : others.filter(({ own }) => own.time).length,
  );
  expect(number(words, /(\d+) keeps? \w+ own title/)).toBe(
    was.title === wanted.title ? 0 : others.filter(({ own }) => own.title).length,
  );
  if (wanted.pattern) return;

  const otherTimes = changed
    .map((item) => [lookOf(before.get(item.id)).time, lookOf(item)])
    .filter(([time, look]) => !isSameTime(time, look.time) && !isSameTime(look.time, wanted.time))
    .map(([, look]) => formatRange(spanOf(look), '24'));
  const named = words.match(/Others become ([^.]+)/)?.[1].split(' or ') ?? [];
  if (changesRepeat) expect(named).toEqual(expect.arrayContaining(otherTimes));
  else expect(named.sort()).toEqual([...new Set(otherTimes)].sort());

  const to = wanted.stops ? open.day : seriesDayFor(open, wanted.day);
  expect(/s become \w+days|Each moves|Now every/.test(words)).toBe(to !== open.day);
  if (words.includes('days become')) {
    expect(words).toContain(`${formatWeekday(open.day)}s become ${formatWeekday(to)}s`);
  }
}

/** Takes a plan and its model through the steps, and calls `check` after each one that is made. */
function walk(pattern, start, steps, checkStep) {
  const history = [];
  const check = (made) => {
    const { old, kind, changes } = made;
    history.push(`${kind} ${old.scope} from ${lineOf(old.open)}: ${JSON.stringify(changes)}`);
    try {
      checkStep(made);
    } catch (error) {
      throw new Error(
        [JSON.stringify(recurrence), toDayId(start), ...history, error.message].join('\n'),
      );
    }
  };
  const usual = {
    title: 'A',
    location: '',
    time: { start: 540, length: 60 },
    ...namedDays(pattern, start),
  };
  const recurrence = recurrenceOf(pattern, { count: 12 });
  let model = newModel(usual, start, { count: 12 });
  let plan = aPlan([anEvent('A', `${toDayId(start)}T09:00`, '10:00', { recurrence })]);

  for (const step of steps) {
    const live = liveItems(model);
    const open = live[step.pick % live.length];
    if (!open) return;
    const [from, to] = [lookOf(open).day, lookOf(open).day + 1].map(toDayId);
    const twins = shown(plan, from, to).filter((one) => line(one, one.recurrence) === lineOf(open));
    if (twins.length !== 1) continue;
    const [target] = twins;
    // Most steps spare the series, so that histories grow long.
    const isFatal = step.kind === 'stop' || step.kind === 'delete';
    const scope = isFatal && step.scope === 'all' && step.pick % 5 > 0 ? 'following' : step.scope;
    const old = { plan, model, open, target, scope };

    if (step.kind === 'delete') {
      plan = deleteOccurrence(plan, target, scope, aContext());
      model = deleted(model, open, scope);
      check({ old, plan, model, kind: step.kind });
      continue;
    }
    const wanted = wantedOf(open, step);
    const changes = { title: wanted.title, location: wanted.location, ...toTimes(spanOf(wanted)) };
    if (wanted.stops) changes.recurrence = null;
    if (wanted.ending) {
      changes.recurrence = recurrenceOf(
        wanted.pattern ? step.pattern : target.recurrence,
        wanted.ending,
      );
    }
    const offer = scopesFor(plan, target, changes, aContext());
    if (!offer.scopes.includes(scope)) {
      expect(() => editOccurrence(plan, target, changes, scope, aContext())).toThrow();
      continue;
    }
    const next = edited(model, open, wanted, scope);
    if (!isObvious(plan, model, open, wanted, scope, next)) continue;
    plan = editOccurrence(plan, target, changes, scope, aContext());
    model = next;
    check({ old, plan, model, kind: step.kind, wanted, offer, changes });
  }
}

test('a long history of edits equals a plain list of dated events', () => {
  const made = { edit: 0, pattern: 0, ending: 0, back: 0, delete: 0, stop: 0, afterSplits: 0 };
  holdsFor(
    anyHistory,
    (pattern, start, steps) =>
      walk(pattern, start, steps, ({ plan, model, kind }) => {
        const occurrences = shown(plan);
        expect(occurrences.map((one) => line(one, one.recurrence)).sort()).toEqual(linesOf(model));
        const repeating = occurrences.find(({ recurrence }) => recurrence);
        const count = repeating && wholeRepeatOf(plan, repeating).recurrence.count;
        if (count) expect(count).toBe(model.items.length);
        made[kind]++;
        if (plan.events.filter(({ recurrence }) => recurrence).length > 2) made.afterSplits++;
      }),
    RUNS,
  );
  expect(Math.min(...Object.values(made))).toBeGreaterThan(15);
  expect(made.afterSplits).toBeGreaterThan(500);
});

test('each prompt’s words are what then happens', () => {
  holdsFor(
    anyHistory,
    (pattern, start, steps) =>
      walk(pattern, start, steps, ({ old, model, kind, wanted, offer }) => {
        const { open, scope } = old;
        const question =
          kind === 'delete'
            ? deleteQuestion(deleteScopesFor(old.plan, old.target), TODAY)
            : editQuestion(offer, TODAY, '24');
        const { detail } = question.options.find(({ value }) => value === scope);
        const changesRepeat = !offer?.scopes.includes('this');
        if (scope === 'this') expect(detail).toBe(dateWords(lookOf(open).day));
        else if (kind === 'delete')
          expectTally(detail, liveItems(old.model).filter(reachOf(open, scope)), scope);
        else if (changesRepeat || String(linesOf(model)) !== String(linesOf(old.model))) {
          expectTrueWords(detail, old.model, open, wanted, scope, model, changesRepeat);
        }
      }),
    RUNS,
  );
});
