import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

import { CARD_INDENT } from '../OccurrenceCard';

export const slimRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: METRICS.gutter },
  // Its 44 dp reach into the margins of the cards around it.
  betweenCards: { marginVertical: -SPACE.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: CARD_INDENT,
    paddingVertical: SPACE.xs,
  },
  dot: {
    position: 'absolute',
    left: SPACE.sm,
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  title: { flexShrink: 1 },
  action: { maxWidth: '45%', paddingHorizontal: SPACE.md },
});
