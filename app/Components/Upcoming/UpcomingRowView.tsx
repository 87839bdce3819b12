import { overlapNote } from '@Planner/lists/overlapNote';
import type { UpcomingRow } from '@Planner/lists/upcomingRows';
import { upcomingDayName } from '@Planner/lists/upcomingWeek';
import type { Occurrence } from '@Planner/plan';
import { formatShortDate } from '@Planner/text/format';
import type { ReactNode } from 'react';

import { DayHeader } from '../DayHeader';
import { FreeGapRow } from './FreeGapRow';
import { SlimEventRow } from './SlimEventRow';
import { UpcomingCard } from './UpcomingCard';
import type { UpcomingState } from './useUpcoming';

interface Props {
  row: UpcomingRow;
  upcoming: UpcomingState;
  /** The whole list has headers for its days, and room for actions on the cards at hand. */
  isWholeList?: boolean;
  onMenu: (occurrence: Occurrence) => void;
}

/** Hands each row plain values, so that a tick draws again only those whose words have changed. */
export function UpcomingRowView({ row, upcoming, isWholeList = false, onMenu }: Props): ReactNode {
  const { today, occurrences } = upcoming;
  switch (row.kind) {
    case 'day':
      return (
        <DayHeader
          title={upcomingDayName(row.day, today)}
          detail={formatShortDate(row.day, today)}
        />
      );
    case 'gap': {
      const { startMinute, endMinute, freeMinutes } = row;
      return <FreeGapRow {...{ startMinute, endMinute, freeMinutes }} />;
    }
    case 'ended':
      return <SlimEventRow occurrence={row.occurrence} status={row.status} onMenu={onMenu} />;
    case 'allDay': {
      const status = isWholeList ? 'All day' : `${row.status}, all day`;
      return <SlimEventRow occurrence={row.occurrence} status={status} onMenu={onMenu} />;
    }
    case 'card': {
      const note = overlapNote(row.occurrence, occurrences);
      return (
        <UpcomingCard
          occurrence={row.occurrence}
          status={row.status}
          progress={row.progress}
          note={note?.text}
          isClash={note?.isClash}
          hasInlineActions={isWholeList && row.isAtHand}
          onMenu={onMenu}
        />
      );
    }
  }
}
