import { themedStyles } from '@Hooks/useTheme';
import type { Arc } from '@Planner/dial/layout/arcs';
import type { Band } from '@Planner/dial/layout/geometry';
import type { End } from '@Planner/dial/touch/grips';
import { HANDLE_GAP, HANDLE_SIZE, sideOf } from '@Planner/dial/touch/handles';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { centredOn } from './placement';

const STEM = { idle: 2, held: 3.5 };

interface Props {
  arc: Arc;
  end: End;
  ring: Band;
  isHeld: boolean;
}

/** A teardrop on the rim, and a stem from its tip to the edge that it moves, at the top of the dial. */
export const Handle = memo(function Handle({ arc, end, ring, isHeld }: Props): ReactNode {
  const styles = useStyles();
  const side = sideOf(arc, end, ring);
  const tip = ring.outer + HANDLE_GAP;
  const foot = isHeld ? arc.inner : arc.outer - HANDLE_GAP;
  const stem = isHeld ? STEM.held : STEM.idle;
  const knob = { x: (side * (HANDLE_SIZE - stem)) / 2, y: -tip - HANDLE_SIZE / 2 };
  return (
    <>
      <View style={[centredOn({ x: 0, y: -(tip + foot) / 2 }, stem, tip - foot), styles.stem]} />
      <View
        testID={`${end}-handle`}
        style={[
          centredOn(knob, HANDLE_SIZE),
          styles.knob,
          side === 1 ? styles.tipAtLeft : styles.tipAtRight,
          isHeld && styles.held,
        ]}
      />
    </>
  );
});

const useStyles = themedStyles((theme) => ({
  stem: { backgroundColor: theme.text },
  knob: {
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: STEM.idle,
    borderColor: theme.text,
    backgroundColor: theme.background,
  },
  tipAtLeft: { borderBottomLeftRadius: 0 },
  tipAtRight: { borderBottomRightRadius: 0 },
  held: { backgroundColor: theme.accent },
}));
