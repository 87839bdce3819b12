import type { Reminder } from '../../Planner/plan';
import { reminderProblem } from '../../Planner/validation';
import { OWN_PROPERTY } from '../ownProperties';
import { type Block, lineNamed } from './blocks';
import { type Line, orUndefined, parseDuration, tidy } from './ical';
import { type Clocks, minuteIn, stampOf, UTC, type Warn } from './stamps';
import { minutesOf, type Timing } from './timing';

/** How long before the start it goes off. NaN if that cannot be read. */
function offsetOf(trigger: Line, timing: Timing, clocks: Clocks, warn: Warn): number {
  const duration = /P/i.test(trigger.value) && parseDuration(trigger.value);
  if (duration) {
    const fromStart = trigger.parameters.related?.toUpperCase() === 'END' ? minutesOf(timing) : 0;
    return 0 - Math.round(duration.seconds / 60) - fromStart;
  }
  const [start, alarm] = [timing.start, orUndefined(() => stampOf(trigger, clocks, warn))].map(
    (stamp) => (stamp ? minuteIn({ ...stamp, zone: stamp.zone ?? clocks.device }, UTC) : NaN),
  );
  return Number(start) - Number(alarm);
}

/** The reminder, or why it cannot be kept. Nothing for an alarm that is switched off. */
function readAlarm(
  alarm: Block,
  timing: Timing,
  clocks: Clocks,
  warn: Warn,
): Reminder | string | undefined {
  const action = tidy(lineNamed(alarm, 'action')?.value ?? 'DISPLAY');
  if (action === 'NONE') return undefined;
  if (action === 'EMAIL') return 'an alarm by email';
  const trigger = lineNamed(alarm, 'trigger');
  const offsetMinutes = trigger ? offsetOf(trigger, timing, clocks, warn) : NaN;
  if (Number.isNaN(offsetMinutes)) return 'an alarm that cannot be read';
  const isAlarm = lineNamed(alarm, OWN_PROPERTY.delivery)?.value === 'alarm';
  const reminder: Reminder = { offsetMinutes, delivery: isAlarm ? 'alarm' : 'notification' };
  if (!reminderProblem(reminder)) return reminder;
  return offsetMinutes < 0 ? 'an alarm after its start' : 'an alarm more than a day before';
}

/** The first alarm that can be kept. An event has one reminder, so the others are named. */
export function readReminder(
  alarms: Block[],
  timing: Timing,
  clocks: Clocks,
  warn: Warn,
): Reminder | undefined {
  let kept: Reminder | undefined;
  for (const alarm of alarms) {
    const read = readAlarm(alarm, timing, clocks, warn);
    if (typeof read === 'string') warn(`${read} is left out`);
    else if (!kept) kept = read;
    else if (read && read.offsetMinutes !== kept.offsetMinutes) {
      warn(`a second alarm, ${read.offsetMinutes} min before, is left out`);
    }
  }
  return kept;
}
