import { DayHeader } from '@Components/DayHeader';
import type { AgendaRow } from '@Planner/lists/agenda';
import { formatDuration, formatLongDate, formatShortDate, nearDayName } from '@Planner/text/format';
import { dayOf, holds, isAllDay } from '@Planner/time/days';
import { type ClockReading, hasEnded } from '@Planner/time/realTime';
import type { ReactNode } from 'react';

import { AgendaCard } from './AgendaCard';

export function AgendaRowView({ row, now }: { row: AgendaRow; now: ClockReading }): ReactNode {
  const today = dayOf(now.minute);
  const { day } = row;
  if (row.kind === 'event') {
    const { occurrence } = row;
    const isFinished = isAllDay(occurrence)
      ? day < today
      : day <= today && hasEnded(occurrence, now);
    const isRunning = day === today && !isAllDay(occurrence) && holds(occurrence, now.minute);
    const status = isFinished ? 'Finished' : isRunning ? 'Now' : undefined;
    return <AgendaCard occurrence={occurrence} day={day} today={today} status={status} />;
  }
  const nearName = nearDayName(day, today);
  return (
    <DayHeader
      title={nearName ? `${nearName}, ${formatShortDate(day, today)}` : formatLongDate(day, today)}
      detail={row.plannedMinutes > 0 ? `${formatDuration(row.plannedMinutes)} planned` : undefined}
    />
  );
}
