import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { inkOn } from '@Constants/Ink';
import { useTheme } from '@Hooks/useTheme';
import { continuesMarksPath } from '@Planner/dial/draw/continuesMarks';
import { type Arc, MAX_LANES } from '@Planner/dial/layout/arcs';
import type { Sector } from '@Planner/dial/layout/geometry';
import type { Title } from '@Planner/dial/layout/titles';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useSettlingBand } from '../../hooks/useSettlingBand';
import { CurvedTitle, StraightTitle } from './ArcTitle';

interface ArcProps extends Sector {
  color: string;
  marks: string;
  isOutlined: boolean;
}

// Its props are plain values, so that a change redraws only the arcs that it moves.
const PaintedArc = memo(function PaintedArc(props: ArcProps): ReactNode {
  const { from, to, color, marks, isOutlined } = props;
  const { track } = useTheme();
  const band = useSettlingBand(props);
  return (
    <>
      <ArcShape
        testID="arc"
        sector={{ from, to, ...band }}
        color={color}
        outline={isOutlined ? track : undefined}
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
          <PaintedArc
            key={arc.key}
            from={arc.from}
            to={arc.to}
            inner={arc.inner}
            outer={arc.outer}
            color={colorOf(arc)}
            marks={continuesMarksPath(arc)}
            isOutlined={arc.lane === MAX_LANES}
          />
        ))}
        {drawTitles(true)}
      </DialCanvas>
      {drawTitles(false)}
    </>
  );
}
