import { DayHeader } from '@Components/DayHeader';
import type { AgendaRow } from '@Planner/lists/agenda';
import { formatDuration, formatLongDate, formatShortDate, nearDayName } from '@Planner/text/format';
import { dayOf, isAllDay } from '@Planner/time/days';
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
    return <AgendaCard occurrence={occurrence} day={day} today={today} isFinished={isFinished} />;
  }
  const nearName = nearDayName(day, today);
  return (
    <DayHeader
      title={nearName ? `${nearName}, ${formatShortDate(day, today)}` : formatLongDate(day, today)}
      detail={row.plannedMinutes > 0 ? `${formatDuration(row.plannedMinutes)} planned` : undefined}
    />
  );
}
