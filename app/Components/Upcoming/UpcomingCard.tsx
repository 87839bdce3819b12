import { useOpenDetails } from '@Hooks/useOpenDetails';
import type { Occurrence } from '@Planner/plan';
import { memo, type ReactNode } from 'react';

import { OccurrenceCard } from '../OccurrenceCard';
import { InlineActions } from './InlineActions';
import { MenuButton } from './MenuButton';
import { screenReaderActions, useCardActions } from './useCardActions';

interface Props {
  occurrence: Occurrence;
  status: string;
  progress: number | null;
  note: string | undefined;
  isClash: boolean | undefined;
  hasInlineActions: boolean;
  onMenu: (occurrence: Occurrence) => void;
}

export const UpcomingCard = memo(function UpcomingCard(props: Props): ReactNode {
  const { occurrence, status, progress, onMenu } = props;
  const actions = useCardActions(occurrence);
  const likeliest = [progress === null ? 'postpone' : 'extend', 'show'];
  return (
    <OccurrenceCard
      testID="upcoming-card"
      occurrence={occurrence}
      when={status}
      status={status}
      progress={progress}
      note={props.note}
      isWarning={props.isClash}
      onPress={useOpenDetails(occurrence)}
      {...screenReaderActions(actions)}
      aside={<MenuButton title={occurrence.title} onPress={() => onMenu(occurrence)} />}
      footer={
        props.hasInlineActions && (
          <InlineActions
            title={occurrence.title}
            actions={actions.filter(({ name }) => likeliest.includes(name))}
          />
        )
      }
    />
  );
});
