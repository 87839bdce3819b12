import type { Context, EventDraft, Plan, PlannerEvent } from '../plan';
import { replaceRecords } from '../records/records';
import { firstDayOf } from '../repeat/ruleDays';
import { MINUTES_PER_DAY, shiftSpan, toDay, toSpan, toTimes } from '../time/days';
import { checkedDraft } from '../validation';

/** The draft moved to the first day that its repeat allows. */
export function onFirstDay(draft: EventDraft): EventDraft {
  const day = toDay(draft.startAt);
  const waitDays = firstDayOf(day, draft.recurrence) - day;
  return { ...draft, ...toTimes(shiftSpan(toSpan(draft), waitDays * MINUTES_PER_DAY)) };
}

export const newEvent = (draft: EventDraft, context: Context): PlannerEvent => ({
  id: context.newId(),
  ...onFirstDay(checkedDraft(draft)),
  icsUid: null,
  createdAt: context.now,
  updatedAt: context.now,
});

export const addEvent = (plan: Plan, draft: EventDraft, context: Context): Plan =>
  replaceRecords(plan, {}, { events: [newEvent(draft, context)] });
