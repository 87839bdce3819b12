import { ReminderBanner } from '@Components/Reminders/ReminderBanner';
import { Screen } from '@Components/Screen';
import { UpcomingPreview } from '@Components/Upcoming/UpcomingPreview';
import type { ReactNode } from 'react';

import { ClockScroll } from './Components/ClockScroll';
import { DayPlanner } from './Components/DayPlanner';
import { LetGoArea } from './Components/LetGoArea';
import { StorageBanner } from './Components/StorageBanner';

export function Clock(): ReactNode {
  return (
    <Screen testID="clock-screen">
      <ClockScroll>
        <StorageBanner />
        <ReminderBanner />
        <DayPlanner />
        <LetGoArea>
          <UpcomingPreview />
        </LetGoArea>
      </ClockScroll>
    </Screen>
  );
}
