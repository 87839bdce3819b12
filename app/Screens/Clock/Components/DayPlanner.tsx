import { useClockFormat } from '@Store/settingsStore';
import { useView } from '@Store/viewStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { measureHeader } from '../hooks/useClockLayout';
import { useDayOccurrences } from '../hooks/useDayOccurrences';
import { DateHeader } from './DateHeader';
import { Dial } from './Dial/Dial';
import { HalfToggle } from './HalfToggle';
import { LetGoArea } from './LetGoArea';
import { TodayButton } from './TodayButton';
import { UndoButtons } from './UndoButtons';
import { WeekStrip } from './WeekStrip';

/** Everything on the Clock that follows the selected date. */
export function DayPlanner(): ReactNode {
  const day = useView((view) => view.day);
  const hasHalves = useClockFormat() === '12';
  const occurrences = useDayOccurrences(day);
  return (
    <>
      <LetGoArea>
        <View onLayout={measureHeader}>
          <DateHeader day={day} toggle={hasHalves && <HalfToggle occurrences={occurrences} />} />
          <WeekStrip day={day} />
        </View>
      </LetGoArea>
      <View>
        <Dial occurrences={occurrences} />
        <UndoButtons />
        <TodayButton />
      </View>
    </>
  );
}
