import { DialCanvas } from '@Components/DialCanvas';
import { type ArcPaint, paintFor } from '@Constants/Ink';
import { useTheme } from '@Hooks/useTheme';
import { handObstacles } from '@Planner/dial/draw/hand';
import { shadesFor } from '@Planner/dial/draw/shades';
import { type Arc, inPaintOrder } from '@Planner/dial/layout/arcs';
import { ringFor } from '@Planner/dial/layout/geometry';
import { handAngle, type Period } from '@Planner/dial/layout/period';
import { titleScale, titlesFor } from '@Planner/dial/layout/titles';
import { clamp, type Day, dayOf, holds, isAllDay, type Minute } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { useIsDragging } from '../../touch/useDialState';
import { DaySlide } from '../DaySlide';
import { CurvedTitle, StraightTitle } from './ArcTitle';
import { LaneFade } from './LaneFade';
import { NowHand } from './NowHand';
import { PaintedArcs } from './PaintedArcs';

interface Props {
  size: number;
  arcs: readonly Arc[];
  period: Period;
}

/** The arcs, their titles and the now hand. A drag is drawn over it, and its minutes wait. */
export function DayLayer(props: Props): ReactNode {
  const { startMinute, endMinute } = props.period;
  const isDragging = useIsDragging();
  const latest = useClock(({ minute }) => minute);
  const [minute, setMinute] = useState(latest);
  if (minute !== latest && !isDragging) setMinute(latest);
  // Held at the period's ends, so that the minutes redraw only a dial that holds now.
  const now = clamp(minute, startMinute - 1, endMinute);
  return <DayAt {...props} now={now} today={dayOf(minute)} />;
}

const DayAt = memo(function DayAt(props: Props & { now: Minute; today: Day }): ReactNode {
  const { size, arcs, period, now, today } = props;
  const theme = useTheme();
  const hand = handAngle(now, period);
  const day = dayOf(period.startMinute);
  const textScale = titleScale(size, useDialTextScale());
  const ring = ringFor(size);
  const painted = useMemo(() => inPaintOrder(arcs), [arcs]);
  const shades = useMemo(() => shadesFor(arcs), [arcs]);
  const titles = useMemo(() => titlesFor(painted, textScale, hand), [painted, textScale, hand]);

  const isRunning = (arc: Arc): boolean => holds(arc, now) && !isAllDay(arc.occurrence);
  const paintOf = (arc: Arc): ArcPaint => {
    const { key, occurrence, endMinute } = arc;
    const isPast = isAllDay(occurrence) ? day < today : endMinute <= now;
    // A running arc has its outline to set it apart, so it keeps its full colour.
    const shade = isRunning(arc) ? 0 : (shades.get(key) ?? 0);
    return paintFor(occurrence.color, shade, isPast, theme);
  };
  const inks = new Map(arcs.map((arc) => [arc.key, paintOf(arc).ink]));
  const drawTitles = (isCurved: boolean): ReactNode => {
    const Drawn = isCurved ? CurvedTitle : StraightTitle;
    return titles
      .filter(({ run }) => (run === 'curved') === isCurved)
      .map((title, index) => <Drawn key={index} title={title} ink={inks.get(title.key) ?? ''} />);
  };

  return (
    <DaySlide day={day} style={styles.layer}>
      <DialCanvas size={size}>
        <PaintedArcs
          ring={ring}
          arcs={painted}
          hand={hand}
          isRunning={isRunning}
          paintOf={paintOf}
        />
        {drawTitles(true)}
        {hand !== undefined && (
          <NowHand
            angle={hand}
            ring={ring}
            obstacles={handObstacles(arcs, titles, arcs.filter(isRunning))}
          />
        )}
      </DialCanvas>
      {drawTitles(false)}
      <LaneFade
        key={`${period.startMinute} ${period.endMinute} ${size}`}
        size={size}
        arcs={painted}
        colorOf={(arc) => paintOf(arc).fill}
      />
    </DaySlide>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
