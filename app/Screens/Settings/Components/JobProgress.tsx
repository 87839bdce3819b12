import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** `share` is from 0 to 1. */
export function JobProgress({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: theme.hairline },
  done: { height: SPACE.sm, backgroundColor: theme.accentText },
}));
