import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { showNow } from '@Store/viewStore';
import type { ReactNode } from 'react';

import { MAX_DIAL_TEXT_SCALE } from '../hooks/useDialTextScale';

/** In the corner that the round dial leaves free. */
export function TodayButton(): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Back to today" onPress={showNow} style={styles.button}>
      <Text
        variant="caption"
        tone="accentText"
        maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
        style={styles.pill}
      >
        Today
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // On Android the dial would take the touches of a view with no drawn background; a radius is one.
  button: { position: 'absolute', borderRadius: RADIUS.pill, top: -SPACE.xs, right: SPACE.sm },
  pill: {
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    paddingVertical: SPACE.xs + SPACE.xxs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
}));
