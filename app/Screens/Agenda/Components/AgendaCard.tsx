import { OccurrenceCard } from '@Components/OccurrenceCard';
import { useOpenDetails } from '@Hooks/useOpenDetails';
import { continuationOn } from '@Planner/lists/agenda';
import type { Occurrence } from '@Planner/plan';
import { formatLongDate } from '@Planner/text/format';
import type { Day } from '@Planner/time/days';
import { memo, type ReactNode } from 'react';

interface Props {
  occurrence: Occurrence;
  day: Day;
  today: Day;
  status: 'Finished' | 'Now' | undefined;
}

export const AgendaCard = memo(function AgendaCard(props: Props): ReactNode {
  const { occurrence, day, today, status } = props;
  return (
    <OccurrenceCard
      testID="agenda-row"
      occurrence={occurrence}
      when={`${status ? `${status.toLowerCase()}, ` : ''}${formatLongDate(day, today)}`}
      status={status}
      isDimmed={status === 'Finished'}
      note={continuationOn(occurrence, day)}
      onPress={useOpenDetails(occurrence)}
    />
  );
});
