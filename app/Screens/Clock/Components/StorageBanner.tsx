import { Banner } from '@Components/Banner';
import { METRICS, SPACE } from '@Constants/Theme';
import { showFailure } from '@Services/messages';
import { setUnreadablePlanAside, usePlanStore } from '@Store/planStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const MESSAGES = {
  damaged: "Some of your saved plans couldn't be read. They are set aside, not erased.",
  newer:
    'Your plans were saved by a newer version. Update the app to see them. If you plan here first, they are set aside.',
};

/** Reports stored data that could not be read, until the user has seen it. */
export function StorageBanner(): ReactNode {
  const [problem, setProblem] = useState(usePlanStore.getState().problem);
  const current = usePlanStore((state) => state.problem);
  if (current && current !== problem) setProblem(current);
  if (!problem) return null;

  const acknowledge = (): void => {
    try {
      // A newer version's data stays where that version will find it, for as long as it can.
      if (current === 'damaged') setUnreadablePlanAside();
      setProblem(null);
    } catch (error) {
      showFailure(error);
    }
  };
  const action = current === 'newer' ? undefined : { label: 'OK', onPress: acknowledge };
  return (
    <View style={styles.banner}>
      <Banner tone="error" message={MESSAGES[problem]} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: METRICS.gutter, paddingTop: SPACE.sm },
});
