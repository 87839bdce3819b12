// A series as a plain list of dated events, edited the obvious way. It shares no code with the app.
//
// An item is { day, isCancelled, usual, own }. `usual` holds the series' values on that day (title,
// location, time, freq, days), and `own` what the event was given for itself (title, location,
// time, movedBy). Every function returns a new model, and an item keeps its `id` through an edit.

const DAY_MS = 86_400_000;
const FIELDS = ['title', 'location'];

const dateOf = (day) => new Date(day * DAY_MS);
export const weekday = (day) => dateOf(day).getUTCDay() || 7;
export const dateInMonth = (day) => dateOf(day).getUTCDate();
const monthOf = (day) => dateOf(day).getUTCFullYear() * 12 + dateOf(day).getUTCMonth();
const weekOf = (day) => Math.floor((day + 3) / 7);
const isWeekly = ({ freq }) => freq === 'weekly' || freq === 'biweekly';
export const isSameTime = (a, b) => a.start === b.start && a.length === b.length;

let lastId = 0;
const plainItem = (day, usual) => ({ id: ++lastId, day, isCancelled: false, usual, own: {} });

/** Whether a pattern that falls on `anchor`'s date, or in its week, falls on `day`. */
function fallsOn({ freq, days }, anchor, day) {
  if (freq === 'daily') return true;
  if (freq === 'weekdays') return weekday(day) <= 5;
  if (freq === 'monthly') return dateInMonth(day) === dateInMonth(anchor);
  const isOnWeek = freq === 'weekly' || (weekOf(day) - weekOf(anchor)) % 2 === 0;
  return isOnWeek && days.includes(weekday(day));
}

function nextDay(pattern, anchor, from) {
  let day = from;
  while (!fallsOn(pattern, anchor, day)) day++;
  return day;
}

function firstChosenDay(pattern, day) {
  return pattern.freq === 'monthly'
    ? day
    : nextDay({ ...pattern, freq: pattern.freq.replace('bi', '') }, day, day);
}

const isInside = (ending, index, day) =>
  ending.count ? index < ending.count : day <= ending.until;

export function newModel(usual, start, ending) {
  const first = firstChosenDay(usual, start);
  return { items: extended([plainItem(first, usual)], ending), singles: [] };
}

function extended(items, ending) {
  const { day: anchor, usual } = items.at(-1);
  const all = [...items];
  for (let day = nextDay(usual, anchor, anchor + 1); isInside(ending, all.length, day);) {
    all.push(plainItem(day, usual));
    day = nextDay(usual, anchor, day + 1);
  }
  return all;
}

/** What the screen shows for an item. */
export function lookOf({ day, usual, own }) {
  const { title, location, time } = { ...usual, ...own };
  const shownDay = day + (own.movedBy ?? 0);
  return { title, location, time, day: shownDay, startMinute: shownDay * 1440 + time.start };
}

export const liveItems = ({ items }) => items.filter(({ isCancelled }) => !isCancelled);

/** Nothing is an event's own once the series has it too. */
function tidied(item) {
  const own = { ...item.own };
  for (const field of FIELDS) if (own[field] === item.usual[field]) delete own[field];
  if (own.time && isSameTime(own.time, item.usual.time)) delete own.time;
  if (!own.movedBy) delete own.movedBy;
  return { ...item, own };
}

const isEdited = (item) => !item.isCancelled && Object.keys(item.own).length > 0;

export const reachOf = (open, scope) => (item) =>
  ({
    this: item.id === open.id,
    following: lookOf(item).startMinute >= lookOf(open).startMinute,
    all: true,
  })[scope];

const emptiedIfDone = (model) => (liveItems(model).length > 0 ? model : { ...model, items: [] });

export function deleted(model, open, scope) {
  const isReached = reachOf(open, scope);
  const spared = model.items.filter((item) => !isReached(item));
  const lastDay = scope === 'this' ? Infinity : Math.max(...spared.map(({ day }) => day));
  const items = model.items
    .filter(({ day }) => day <= lastDay)
    .map((item) => (isReached(item) ? { ...item, isCancelled: true, own: {} } : item));
  return emptiedIfDone({ ...model, items });
}

/** The day that the series takes when the open event is put on `day`. */
export function seriesDayFor(open, day) {
  if (day === lookOf(open).day) return open.day;
  if (!open.own.movedBy) return day;
  const pattern = { freq: open.usual.freq.replace('weekdays', 'weekly'), days: [weekday(day)] };
  let nearest = open.day;
  while (!fallsOn(pattern, day, nearest)) nearest += Math.sign(day - open.day);
  return nearest;
}

function shifted(item, open, to) {
  const { freq, days } = item.usual;
  let by = 0;
  if (freq === 'daily' && open.usual.freq === 'daily') by = to - open.day;
  if (freq === 'monthly' && open.usual.freq === 'monthly') {
    const month = monthOf(item.day) + monthOf(to) - monthOf(open.day);
    by = Date.UTC(Math.floor(month / 12), month % 12, dateInMonth(to)) / DAY_MS - item.day;
  }
  if (!isWeekly(item.usual) || !isWeekly(open.usual)) return { ...item, day: item.day + by };

  if (days.length === 1 && open.usual.days.length === 1) {
    const day = to + 7 * (weekOf(item.day) - weekOf(open.day));
    return { ...item, day, usual: { ...item.usual, days: [weekday(to)] } };
  }
  if (!days.includes(weekday(open.day)) || days.includes(weekday(to))) return item;
  return {
    ...item,
    day: item.day + (weekday(item.day) === weekday(open.day) ? to - open.day : 0),
    usual: {
      ...item.usual,
      days: days.map((one) => (one === weekday(open.day) ? weekday(to) : one)),
    },
  };
}

/** Keeps the edited ones among `dropped` as single events. */
const withSingles = (model, items, dropped) => ({
  ...model,
  items,
  singles: [...model.singles, ...dropped.filter(isEdited)],
});

function ended(model, ending) {
  const inside = model.items.filter(({ day }, index) => isInside(ending, index, day));
  const items = inside.length === model.items.length ? extended(inside, ending) : inside;
  return withSingles(model, items, model.items.slice(inside.length));
}

function repatterned(model, reached, open, { pattern, ending, anchor, from, oldDay }) {
  const items = model.items.filter((item) => !reached.includes(item));
  const spared = items.filter(({ day }, index) => isInside(ending, index, day));
  const fresh = [];
  let day = nextDay(pattern, anchor, from);
  for (
    ;
    isInside(ending, items.length + fresh.length, day);
    day = nextDay(pattern, anchor, day + 1)
  ) {
    const { usual } =
      reached.findLast((item) => (item === open ? oldDay : item.day) <= day) ?? reached[0];
    fresh.push({ ...plainItem(day, { ...usual, ...pattern }), isFresh: true });
  }

  const place = (item, wanted) => {
    const index = fresh.findIndex((one) => one.isFresh && one.day === wanted);
    if (index < 0) return false;
    const { title, location, time, day: shownDay } = lookOf(item);
    const own = { title, location, time, movedBy: shownDay - wanted };
    fresh[index] = tidied({ ...item, day: wanted, usual: fresh[index].usual, own });
    return true;
  };
  const edited = [open, ...reached.filter((item) => item !== open && isEdited(item))];
  const dropped = edited
    .filter((item) => !place(item, item.day))
    .filter((item) => !place(item, lookOf(item).day));
  for (const item of reached.filter((one) => !edited.includes(one))) {
    const index = fresh.findIndex((one) => one.isFresh && one.day === item.day);
    if (index >= 0) fresh[index] = { ...item, usual: fresh[index].usual };
  }

  const all = [...spared, ...fresh.map(({ isFresh: _, ...item }) => item)];
  return withSingles(model, all, [...items.slice(spared.length), ...dropped]);
}

/** `wanted` is the open event's new look, with `stops`, an `ending`, or a `pattern` and an `ending`. */
export function edited(model, open, wanted, scope) {
  const was = lookOf(open);
  const fields = Object.fromEntries(
    FIELDS.filter((field) => wanted[field] !== was[field]).map((field) => [field, wanted[field]]),
  );
  const time = Object.fromEntries(
    Object.entries(wanted.time).filter(([key, value]) => value !== was.time[key]),
  );
  const isMoved = wanted.day !== was.day;
  const day = wanted.pattern && isMoved ? firstChosenDay(wanted.pattern, wanted.day) : wanted.day;
  const to = wanted.pattern || wanted.stops ? open.day : seriesDayFor(open, day);
  const isReached = reachOf(open, scope);

  const reached = [];
  const items = model.items.map((item) => {
    if (!isReached(item)) return item;
    let next = item;
    if (scope !== 'this') {
      next = {
        ...item,
        usual: { ...item.usual, ...fields, time: { ...item.usual.time, ...time } },
      };
      if (to !== open.day) next = shifted(next, open, to);
    }
    if (item === open) {
      next = {
        ...next,
        own: { ...next.own, ...fields, time: wanted.time, movedBy: day - next.day },
      };
      if (wanted.pattern && isMoved) next = { ...next, day, own: { ...next.own, movedBy: 0 } };
    }
    reached.push(tidied(next));
    return reached.at(-1);
  });
  const next = {
    ...model,
    items: wanted.pattern ? items : items.toSorted((a, b) => a.day - b.day),
  };
  const opened = reached.find(({ id }) => id === open.id);

  if (wanted.stops) {
    const spared = items.filter((item) => !reached.includes(item));
    const left = withSingles(
      next,
      spared,
      reached.filter((item) => item !== opened),
    );
    return emptiedIfDone({ ...left, singles: [...left.singles, opened] });
  }
  if (!wanted.pattern) return wanted.ending ? ended(next, wanted.ending) : next;

  const first = Math.min(...model.items.filter(isReached).map((item) => item.day)) + day - was.day;
  const staysInItsWeeks = !isMoved && open.usual.freq === 'biweekly';
  return repatterned(next, reached, opened, {
    ...wanted,
    anchor:
      isMoved || staysInItsWeeks
        ? isMoved
          ? day
          : open.day
        : firstChosenDay(wanted.pattern, open.day),
    from: scope === 'following' ? day : isMoved ? Math.min(first, day) : first,
    oldDay: open.day,
  });
}
