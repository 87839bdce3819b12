import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { inkOn } from '@Constants/Ink';
import { useTheme } from '@Hooks/useTheme';
import { type Arc, MAX_LANES } from '@Planner/dial/arcs';
import { continuesMarksPath } from '@Planner/dial/continuesMarks';
import type { Title } from '@Planner/dial/titles';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useSettlingBand } from '../../hooks/useSettlingBand';
import { CurvedTitle, StraightTitle } from './ArcTitle';

const PaintedArc = memo(function PaintedArc(props: { arc: Arc; color: string }): ReactNode {
  const { arc, color } = props;
  const { track } = useTheme();
  const band = useSettlingBand(arc);
  const marks = continuesMarksPath(arc);
  return (
    <>
      <ArcShape
        testID="arc"
        sector={{ from: arc.from, to: arc.to, ...band }}
        color={color}
        outline={arc.lane === MAX_LANES ? track : undefined}
      />
      {marks !== '' && (
        <Path
          testID="continues-mark"
          d={marks}
          fill="none"
          stroke={inkOn(color)}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </>
  );
});

interface Props {
  size: number;
  /** In paint order. */
  arcs: readonly Arc[];
  titles: readonly Title[];
  colorOf: (arc: Arc) => string;
}

export function PaintedArcs({ size, arcs, titles, colorOf }: Props): ReactNode {
  const inks = new Map(arcs.map((arc) => [arc.key, inkOn(colorOf(arc))]));
  const drawTitles = (isCurved: boolean): ReactNode => {
    const Drawn = isCurved ? CurvedTitle : StraightTitle;
    return titles
      .filter(({ run }) => (run === 'curved') === isCurved)
      .map((title) => <Drawn key={title.key} title={title} ink={inks.get(title.key) ?? ''} />);
  };
  return (
    <>
      <DialCanvas size={size}>
        {arcs.map((arc) => (
          <PaintedArc key={arc.key} arc={arc} color={colorOf(arc)} />
        ))}
        {drawTitles(true)}
      </DialCanvas>
      <View aria-hidden style={styles.titles}>
        {drawTitles(false)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
