import { METRICS, SPACE } from '@Constants/Theme';
import { remindersAhead } from '@Planner/reminders';
import { accessWarning, isUnhindered } from '@Store/accessWarning';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { useReminders } from '@Store/reminderStore';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../Banner';

const FAILURE = "Some reminders couldn't be updated. The app will try again when you next open it.";

/** Warns when the plan's reminders won't fire as set. Otherwise it takes no space. */
export function ReminderBanner(): ReactNode {
  const access = useReminders((state) => state.access);
  const hasFailed = useReminders((state) => state.hasFailed);
  const isHindered = access !== null && !isUnhindered(access);
  // Deferred, so that looking through the plan never holds up the frame of a drop.
  const plan = useDeferredValue(usePlanStore((state) => (isHindered ? state.plan : null)));
  const now = useClock((state) => (isHindered ? state : null));
  const warning = useMemo(
    () => access && plan && now && accessWarning(access, remindersAhead(plan, now)),
    [access, plan, now],
  );
  if (!warning && !hasFailed) return null;
  return (
    <View style={styles.banner}>
      <Banner message={FAILURE} {...warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: METRICS.gutter, paddingTop: SPACE.sm },
});
