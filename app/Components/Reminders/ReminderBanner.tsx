import { METRICS, SPACE } from '@Constants/Theme';
import { remindersAhead } from '@Planner/reminders';
import { useToday } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { useReminders } from '@Store/reminderStore';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../Banner';
import { accessWarning } from './accessWarning';

const FAILURE = "Some reminders couldn't be updated. The app will try again when you next open it.";

/** Warns when the plan's reminders won't fire as set. Otherwise it takes no space. */
export function ReminderBanner(): ReactNode {
  const plan = usePlan();
  const today = useToday();
  const access = useReminders((state) => state.access);
  const hasFailed = useReminders((state) => state.hasFailed);
  const warning = useMemo(
    () => access && accessWarning(access, remindersAhead(plan, today)),
    [access, plan, today],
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
