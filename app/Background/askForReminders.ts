import { type Plan, type PlannerEvent, type Reminder, seriesIdOf } from '@Planner/plan';
import { eventById } from '@Planner/records/records';
import { recordsChanged } from '@Planner/records/splices';
import { remindersAhead } from '@Planner/reminders';
import { addWarning } from '@Services/messages';
import { notificationAccess } from '@Services/notificationAccess';
import { accessWarning } from '@Store/accessWarning';
import { useClock } from '@Store/clockStore';
import { lastChange } from '@Store/planStore';
import { refreshAccess, useReminders } from '@Store/reminderStore';

/** The reminders ahead of what a change gave one to. Moving or splitting a series gives it none. */
function remindersAdded(before: Plan, plan: Plan): Reminder[] {
  const now = useClock.getState();
  const events = recordsChanged(before.events, plan.events);
  const reminded = (event: PlannerEvent): boolean =>
    event.reminder !== null && remindersAhead(before, now, [event]).length > 0;
  const hadOne = new Set(events.removed.filter(reminded).map(seriesIdOf));
  const given = events.added.filter((event) => event.reminder && !hadOne.has(seriesIdOf(event)));

  const exceptions = recordsChanged(before.exceptions, plan.exceptions);
  const ownersIn = (side: 'added' | 'removed'): string[] =>
    exceptions[side].flatMap(({ eventId, override }) => (override?.reminder ? eventId : []));
  const owners = ownersIn('added').length > ownersIn('removed').length ? ownersIn('added') : [];
  const edited = [...new Set(owners)].flatMap((id) => eventById(plan, id) ?? []);
  return remindersAhead(plan, now, [...given, ...edited]);
}

/**
 * Asks for permission when a change adds a reminder. A refusal, now or earlier, goes into that
 * change's message, which is in sight on whichever screen the user saved from.
 */
export async function askForReminders(before: Plan, plan: Plan): Promise<void> {
  const permission = useReminders.getState().access?.permission ?? 'askable';
  if (permission === 'granted') return;
  const reminders = remindersAdded(before, plan);
  if (reminders.length === 0) return;

  const change = lastChange();
  // Nothing is awaited before this, since a browser prompts only in answer to a tap.
  if (permission === 'askable') await notificationAccess.request();
  const access = await refreshAccess();
  const warning = access.permission !== 'granted' && accessWarning(access, reminders);
  if (warning && change === lastChange()) addWarning(warning.message, warning.action);
}
