import { minuteOfDay } from '../../Planner/time/days';
import type { Work } from '../turns';
import { type Line, orUndefined } from './ical';
import {
  type Clocks,
  dateStamp,
  minuteIn,
  type Stamp,
  stampAt,
  stampOf,
  type Warn,
} from './stamps';
import { lengthOfDuration, lengthUntil, type Timing, timingOf } from './timing';

function* readEach<Item>(
  lines: Line[],
  read: (line: Line, value: string) => Item,
  onDamaged: (value: string) => void,
): Work<Item[]> {
  const items: Item[] = [];
  for (const line of lines) {
    for (const value of line.value.split(',')) {
      const item = orUndefined(() => read(line, value));
      if (item) items.push(item);
      else if (value.trim()) onDamaged(value.trim().slice(0, 40));
      yield;
    }
  }
  return items;
}

export const readExcluded = (lines: Line[], clocks: Clocks, warn: Warn): Work<Stamp[]> =>
  readEach(
    lines,
    (line, value) => stampOf(line, clocks, warn, value),
    (value) => warn(`an excluded date, “${value}”, cannot be read, so that date may still appear`),
  );

/** An extra date, written as the event's own start is. */
function startLike(start: Stamp, stamp: Stamp, device: string): Stamp {
  if (start.isDate) return dateStamp(stamp.day);
  const minute = stamp.isDate
    ? stamp.minute + minuteOfDay(start.minute)
    : minuteIn(stamp, start.zone ?? device);
  return stampAt(start, minute);
}

/** Each is as long as the event, unless it is a period. */
export const readExtraDates = (
  lines: Line[],
  timing: Timing,
  clocks: Clocks,
  warn: Warn,
): Work<Timing[]> =>
  readEach(
    lines,
    (line, value) => {
      const [from, to] = value.split('/');
      const written = stampOf(line, clocks, warn, from);
      const length = !to
        ? timing
        : /P/i.test(to)
          ? lengthOfDuration(to)
          : lengthUntil(written, stampOf(line, clocks, warn, to), clocks.device);
      const { wallMinutes, realMinutes } = length;
      return timingOf(startLike(timing.start, written, clocks.device), {
        wallMinutes,
        realMinutes,
      });
    },
    (value) => warn(`an extra date, “${value}”, cannot be read and is left out`),
  );
