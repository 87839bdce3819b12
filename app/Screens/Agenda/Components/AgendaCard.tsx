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
  isFinished: boolean;
}

export const AgendaCard = memo(function AgendaCard(props: Props): ReactNode {
  const { occurrence, day, today, isFinished } = props;
  return (
    <OccurrenceCard
      testID="agenda-row"
      occurrence={occurrence}
      when={`${isFinished ? 'finished, ' : ''}${formatLongDate(day, today)}`}
      status={isFinished ? 'Finished' : undefined}
      isDimmed={isFinished}
      note={continuationOn(occurrence, day)}
      onPress={useOpenDetails(occurrence)}
    />
  );
});
