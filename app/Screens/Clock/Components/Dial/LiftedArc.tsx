import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { inkOn } from '@Constants/Ink';
import { OPACITY } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { canvasFor } from '@Planner/dial/draw/lift';
import type { Arc } from '@Planner/dial/layout/arcs';
import {
  type Band,
  FULL_TURN,
  middleAngle,
  type Sector,
  sweepOf,
} from '@Planner/dial/layout/geometry';
import {
  isFlipped,
  type Title,
  titleScale,
  titleSector,
  titlesFor,
} from '@Planner/dial/layout/titles';
import { modulo } from '@Planner/time/days';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { CurvedTitle, StraightTitle } from './ArcTitle';
import { centredOn } from './placement';
import { Turned } from './Turned';

// Android repaints all of an SVG's bitmap, in software, for any change in it. So a shape is drawn
// at the top of the dial on a canvas of its own size, and a view turns it into place.

const HALF_TURN = FULL_TURN / 2;

interface Paint {
  color: string;
  /** For what runs on past the top of the dial. */
  isPale?: boolean;
}

const Shape = memo(function Shape(props: Band & Paint & { sweep: number }): ReactNode {
  const { sweep, inner, outer, color, isPale } = props;
  const theme = useTheme();
  const { x, y, width, height } = canvasFor(sweep, props);
  const box = centredOn({ x: x + width / 2, y: y + height / 2 }, width, height);
  return (
    <View style={[box, isPale && styles.pale]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <ArcShape
          testID={isPale ? undefined : 'lifted-arc'}
          sector={{ from: 0, to: sweep, inner, outer }}
          color={color}
          outline={isPale ? undefined : theme.text}
        />
      </Svg>
    </View>
  );
});

export function LiftedShape({ sector, ...paint }: Paint & { sector: Sector }): ReactNode {
  // Rounded, so that it is the same number all through a move.
  const sweep = Number(sweepOf(sector).toFixed(3));
  return (
    <Turned degrees={sector.from}>
      <Shape sweep={sweep} inner={sector.inner} outer={sector.outer} {...paint} />
    </Turned>
  );
}

interface WordsProps {
  size: number;
  title: Title;
  color: string;
  /** Drawn on the far side of the dial, where it reads the other way up. */
  isOpposite: boolean;
}

const Words = memo(function Words({ size, title, color, isOpposite }: WordsProps): ReactNode {
  const drawn = isOpposite
    ? { ...title, angle: modulo(title.angle + HALF_TURN, FULL_TURN) }
    : title;
  return title.run === 'curved' ? (
    <DialCanvas size={size}>
      <CurvedTitle title={drawn} ink={inkOn(color)} />
    </DialCanvas>
  ) : (
    <StraightTitle title={drawn} ink={inkOn(color)} />
  );
});

/** The title that the arc had when it was lifted, turned to the middle of `sector` while it fits. */
export function LiftedTitle(props: { size: number; arc: Arc; sector: Sector }): ReactNode {
  const { size, arc, sector } = props;
  const textScale = titleScale(size, useDialTextScale());
  const [title] = useMemo(() => titlesFor([arc], textScale), [arc, textScale]);
  if (!title) return null;

  const turn = middleAngle(sector) - middleAngle(arc);
  const turned = { ...title, angle: modulo(title.angle + turn, FULL_TURN) };
  const isOpposite = isFlipped(turned) !== isFlipped(title);
  const offCentre = Math.abs(title.angle - middleAngle(arc));
  const needed = Math.min(sweepOf(titleSector(title)) + offCentre * 2, sweepOf(arc) * 0.99);
  return (
    <View style={[StyleSheet.absoluteFill, sweepOf(sector) < needed && styles.hidden]}>
      <Turned degrees={isOpposite ? turn - HALF_TURN : turn}>
        <Words size={size} title={title} color={arc.occurrence.color} isOpposite={isOpposite} />
      </Turned>
    </View>
  );
}

const styles = StyleSheet.create({ pale: { opacity: OPACITY.veil }, hidden: { opacity: 0 } });
