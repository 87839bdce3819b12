import ICAL from 'ical.js';

import type { Context, Plan, PlannerEvent } from '../../Planner/plan';
import { byEventAndRuleDay, occurrencesBetween } from '../../Planner/repeat/occurrences';
import { type DayId, toMinute } from '../../Planner/time/days';
import { instantOf } from '../../Planner/time/zones';
import { type CategoryList, OWN_PROPERTY } from '../ownProperties';
import type { Component, Property } from '../parse/jcal';
import { jsonProperty, textProperty, writeSeries } from './writeEvent';

/** `to` is excluded. */
export interface DateRange {
  from: DayId;
  to: DayId;
}

const CLOSING = 'END:VCALENDAR';

const originOf = ({ id, icsUid, seriesId }: PlannerEvent): string => icsUid ?? seriesId ?? id;

/** The events that share a UID, by that UID. The first goes out under it, the rest under their ids. */
function familiesIn(events: PlannerEvent[]): Map<string, PlannerEvent[]> {
  const families = new Map<string, PlannerEvent[]>();
  for (const event of events) {
    const family = families.get(originOf(event)) ?? [];
    if (event.id === originOf(event)) family.unshift(event);
    else family.push(event);
    families.set(originOf(event), family);
  }
  return families;
}

/** With no line end after its last line. */
function stringify(component: Component): string {
  // ical.js does not count a folded line's leading space towards RFC 5545's 75 octets.
  const { foldLength } = ICAL;
  ICAL.foldLength = 74;
  try {
    return ICAL.stringify(component).trimEnd();
  } finally {
    ICAL.foldLength = foldLength;
  }
}

/** With a range, the events that fall in it. A series goes whole, or importing it would cut it. */
export function exportCalendar(plan: Plan, context: Context, range?: DateRange): string {
  const inRange =
    range && new Set(occurrencesBetween(plan, range.from, range.to).map(({ eventId }) => eventId));
  const isExported = ({ id }: PlannerEvent): boolean => inRange?.has(id) ?? true;
  const exceptions = byEventAndRuleDay(plan.exceptions);
  const families = familiesIn(plan.events);
  const ids = new Set(plan.events.map(({ id }) => id));
  const now = new Date(instantOf(toMinute(context.now), context.timeZone)).toISOString();
  const written: Property = ['dtstamp', {}, 'date-time', `${now.slice(0, 19)}Z`];
  const usedCategories = new Set<string | null | undefined>();

  // Each is made text at once, so that a large plan is never in memory as a tree as well.
  const events = plan.events.filter(isExported).flatMap((event) => {
    const origin = originOf(event);
    const family = families.get(origin) ?? [];
    const leads = family[0] === event && (event.id === origin || !ids.has(origin));
    const shared = [textProperty('uid', leads ? origin : event.id), written];
    if (!leads) shared.push(textProperty(OWN_PROPERTY.origin, origin));
    const leftOut = leads ? family.filter((part) => !isExported(part)).map(({ id }) => id) : [];
    if (leftOut.length > 0) shared.push(jsonProperty(OWN_PROPERTY.otherParts, leftOut));

    const own = [...(exceptions.get(event.id)?.values() ?? [])];
    for (const details of [event, ...own.map(({ override }) => override)])
      usedCategories.add(details?.categoryId);
    return writeSeries({ event, exceptions: own }, shared, plan.categories).map(stringify);
  });

  const list: CategoryList = {
    isComplete: !range,
    categories: plan.categories.filter(({ id }) => !range || usedCategories.has(id)),
  };
  const properties = [
    textProperty('version', '2.0'),
    textProperty('prodid', '-//Radial Daily Planner//EN'),
    jsonProperty(OWN_PROPERTY.categories, list),
  ];
  const opening = stringify(['vcalendar', properties, []]).slice(0, -CLOSING.length);
  return `${opening}${[...events, CLOSING].join('\r\n')}\r\n`;
}
