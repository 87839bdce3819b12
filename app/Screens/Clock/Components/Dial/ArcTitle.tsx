import { TYPEFACE } from '@Constants/Theme';
import { curvePath } from '@Planner/dial/draw/paths';
import { pointAt } from '@Planner/dial/layout/geometry';
import { isFlipped, type Title, TITLE_LINE_HEIGHT } from '@Planner/dial/layout/titles';
import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { Defs, Path, Text, TextPath } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { centredOn } from './placement';

/** From the middle of a capital down to the baseline, in ems. */
export const BASELINE_DROP = 0.35;
/** Descenders make a line's ink hang below its middle, by this many ems. */
const INK_DROP = 0.08;
/** Spare width, so that a platform's own rounding never wraps or cuts a line. */
const SLACK = 4;
const LONE_LINE_HEIGHT = 1.4;

interface Props {
  title: Title;
  ink: string;
}

const isSame = (a: Props, b: Props): boolean =>
  a.ink === b.ink && shallow({ ...a.title, key: b.title.key }, b.title);

/** Goes inside the dial's drawing. */
export const CurvedTitle = memo(function CurvedTitle({ title, ink }: Props): ReactNode {
  const id = useId().replace(/\W/g, '');
  const { angle, radius, fontSize, text } = title;
  const direction = isFlipped(title) ? -1 : 1;
  const baseline = radius - direction * fontSize * (BASELINE_DROP - INK_DROP);
  const d = curvePath(angle - direction * 150, angle + direction * 150, baseline);
  return (
    <>
      <Defs>
        <Path id={id} d={d} />
      </Defs>
      {/* A phone keeps the letters where it laid them out if only their path changes. */}
      <Text
        key={d}
        textAnchor="middle"
        fontFamily={TYPEFACE.semiBold}
        fontSize={fontSize}
        fill={ink}
      >
        <TextPath href={`#${id}`} startOffset="50%">
          {text}
        </TextPath>
      </Text>
    </>
  );
}, isSame);

/** An ordinary text view, so that the system shapes any script. */
export const StraightTitle = memo(function StraightTitle({ title, ink }: Props): ReactNode {
  const { run, angle, radius, room, fontSize, lines, text } = title;
  const rotation = angle - (run === 'across' ? 90 : 0) + (isFlipped(title) ? 180 : 0);
  const lineHeight = fontSize * (lines > 1 ? TITLE_LINE_HEIGHT : LONE_LINE_HEIGHT);
  const box = centredOn(pointAt(angle, radius), room + SLACK, lineHeight * lines);
  const transform = [{ rotate: `${rotation}deg` }, { translateY: -fontSize * INK_DROP }];
  return (
    <NativeText
      aria-hidden
      testID="arc-title"
      numberOfLines={lines}
      allowFontScaling={false}
      style={[box, styles.text, { fontSize, lineHeight, color: ink, transform }]}
    >
      {text}
    </NativeText>
  );
}, isSame);

const styles = StyleSheet.create({
  // Its own height, since iOS drops a line that rounding leaves a pixel too tall for its box.
  text: {
    height: 'auto',
    fontFamily: TYPEFACE.semiBold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
