import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { Arc } from '@Planner/dial/layout/arcs';
import { badgesFor } from '@Planner/dial/layout/badges';
import { type Band, degreesOf, middleRadius, pointAt } from '@Planner/dial/layout/geometry';
import { numeralRadius } from '@Planner/dial/layout/numerals';
import { handAngle, type Period } from '@Planner/dial/layout/period';
import { formatTime } from '@Planner/text/format';
import type { Minute } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import { showMinute } from '@Store/viewStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsDragging } from '../../touch/useDialState';
import { centredOn } from './placement';

interface BadgesProps {
  scene: { arcs: readonly Arc[]; ring: Band; period: Period };
  onOpenHour: (minute: Minute) => void;
}

/** On the rim between two numerals. The target lies further out, so that it takes no arc's taps. */
export function OverflowBadges({ scene, onOpenHour }: BadgesProps): ReactNode {
  const styles = useStyles();
  const format = useClockFormat();
  const { arcs, period, ring } = scene;
  const hand = useClock(({ minute }) => handAngle(minute, period));
  const targetRadius = numeralRadius(ring) - SPACE.xs;
  return badgesFor(arcs, period, ring, hand).map((badge) => {
    const { count, text, startMinute, angle, radius, width, height, fontSize } = badge;
    return (
      <Touchable
        key={startMinute}
        aria-label={`+${count} more at ${formatTime(startMinute, format)}, open in the Agenda`}
        onPress={() => onOpenHour(startMinute)}
        style={[centredOn(pointAt(angle, targetRadius), METRICS.touch), styles.target]}
      >
        <View
          testID="overflow-badge"
          style={[styles.pill, centredOn(pointAt(angle, radius - targetRadius), width, height)]}
        >
          <Text variant="strong" tone="onAccent" allowFontScaling={false} style={{ fontSize }}>
            {text}
          </Text>
        </View>
      </Touchable>
    );
  });
}

/** In place of a handle, just past a selected arc's clipped end: it leads to the other piece. */
export function ContinuesButtons({ arc }: { arc: Arc }): ReactNode {
  const styles = useStyles();
  const isDragging = useIsDragging();
  const radius = middleRadius(arc);
  const past = degreesOf(METRICS.touch / 2, radius);
  const ends = [
    { isClipped: arc.continuesBefore, side: 'back', angle: -past, minute: arc.startMinute - 1 },
    { isClipped: arc.continuesAfter, side: 'forward', angle: past, minute: arc.endMinute },
  ] as const;
  return ends.map(
    ({ isClipped, side, angle, minute }) =>
      isClipped &&
      !isDragging && (
        <Touchable
          key={side}
          aria-label={side === 'back' ? 'Continues from earlier' : 'Continues later'}
          onPress={() => showMinute(minute)}
          style={[centredOn(pointAt(angle, radius), METRICS.touch), styles.target]}
        >
          <View style={[styles.pill, styles.disc]}>
            <Icon name={`arrow-${side}`} tone="onAccent" size={METRICS.smallIcon} />
          </View>
        </Touchable>
      ),
  );
}

const DISC = 28;

const useStyles = themedStyles((theme) => ({
  target: { alignItems: 'center', borderRadius: RADIUS.pill },
  disc: { width: DISC, height: DISC },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  },
}));
