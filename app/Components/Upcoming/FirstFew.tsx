import { previewOf } from '@Planner/lists/upcomingSelection';
import type { Occurrence } from '@Planner/plan';
import { type ReactNode, useState } from 'react';
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated';

import { ActionSheet } from './ActionSheet';
import { ROW_ENTERS, ROW_LEAVES, ROW_MOVES } from './motion';
import { NothingUpcoming } from './NothingUpcoming';
import { UpcomingRowView } from './UpcomingRowView';
import type { UpcomingState } from './useUpcoming';

interface Props {
  upcoming: UpcomingState;
  cardCount: number;
}

/** The top of the Upcoming list, as the Clock and the Agenda show it. */
export function FirstFew({ upcoming, cardCount }: Props): ReactNode {
  const [menuFor, setMenuFor] = useState<Occurrence | null>(null);
  return (
    <>
      <LayoutAnimationConfig skipEntering>
        {previewOf(upcoming.rows, cardCount).map((row) => (
          <Animated.View
            key={row.key}
            entering={ROW_ENTERS}
            exiting={ROW_LEAVES}
            layout={ROW_MOVES}
          >
            <UpcomingRowView row={row} upcoming={upcoming} onMenu={setMenuFor} />
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {upcoming.occurrences.length === 0 && (
        <NothingUpcoming today={upcoming.today} furtherOff={upcoming.furtherOff} />
      )}
      {menuFor && <ActionSheet occurrence={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
