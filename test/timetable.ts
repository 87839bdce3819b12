import { deleteOccurrence, editOccurrence, occurrencesBetween } from '../app/Planner';
import { deleteScopesFor, scopesFor } from '../app/Planner/edit/scopes';
import { wholeRepeatOf } from '../app/Planner/edit/wholeSeries';
import { inZone } from '../app/Planner/records/records';
import { deleteQuestion, editQuestion } from '../app/Planner/text/scopeText';
import { addDays, toDay } from '../app/Planner/time/days';
import { aContext, anEvent, aPlan } from './plans';

// Dates here are `MM-DD` in 2027, or whole. 11 January 2027 is a Monday.

const TODAY = toDay('2027-01-06');
const whole = (date) => (date.length === 5 ? `2027-${date}` : date);

export const at = (date, start = '09:00', end = '10:00') => ({
  startAt: `${whole(date)}T${start}`,
  endAt: `${end > start ? whole(date) : addDays(whole(date), 1)}T${end}`,
});

/** A plan on a device, changed as a user would: by the date on which an event is shown. */
export class Timetable {
  constructor(plan, timeZone = 'Europe/London') {
    this.context = aContext({ timeZone });
    this.plan = inZone(plan, timeZone);
  }

  /** "Maths", from 09:00 to 10:00 unless `more` says otherwise. */
  static of(recurrence, date = '01-11', more = {}) {
    const { startAt, endAt } = at(date);
    return new Timetable(aPlan([anEvent('Maths', startAt, endAt, { recurrence, ...more })]));
  }

  in(timeZone) {
    return new Timetable(this.plan, timeZone);
  }

  shown(from = '2026-01-01', to = '2037-01-01') {
    return occurrencesBetween(this.plan, whole(from), whole(to));
  }

  on(date) {
    const found = this.shown(date, addDays(whole(date), 1));
    return found.find(({ startAt }) => startAt.startsWith(whole(date)));
  }

  edit(date, changes, scope) {
    const plan = editOccurrence(this.plan, this.on(date), changes, scope, this.context);
    return new Timetable(plan, this.context.timeZone);
  }

  delete(date, scope) {
    const plan = deleteOccurrence(this.plan, this.on(date), scope, this.context);
    return new Timetable(plan, this.context.timeZone);
  }

  /** Each event's date, then whatever sets it apart from a plain "Maths". */
  lines(from?, to?) {
    return this.shown(from, to).map(({ startAt, endAt, title, location, recurrence }) =>
      [
        startAt.slice(0, 10).replace('2027-', ''),
        `${startAt.slice(11)}-${endAt.slice(11)}`.replace('09:00-10:00', ''),
        title.replace('Maths', ''),
        location,
        recurrence ? '' : 'single',
      ]
        .filter(Boolean)
        .join(' '),
    );
  }

  repeatOn(date) {
    return wholeRepeatOf(this.plan, this.on(date));
  }

  /** The prompt for an edit or, with no changes, for a delete: its answers' lines by scope. */
  prompt(date, changes?) {
    const { title, message, options } = changes
      ? editQuestion(scopesFor(this.plan, this.on(date), changes, this.context), TODAY, '24')
      : deleteQuestion(deleteScopesFor(this.plan, this.on(date)), TODAY);
    const lines = options.map(({ value, label, detail }) => [value, detail ?? label]);
    return { title, ...(message && { message }), ...Object.fromEntries(lines) };
  }
}
