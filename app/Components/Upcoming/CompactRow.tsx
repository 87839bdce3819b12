import { RADIUS, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { formatRange } from '@Planner/text/format';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CardProps, useCardLabel } from '../OccurrenceCard';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCompactRowStyles } from './compactRowStyles';

/** A card in two lines that never wrap. The title gives way before the countdown or the times. */
export function CompactRow(props: CardProps): ReactNode {
  const { occurrence, status, note, progress, isDimmed } = props;
  const styles = useCompactRowStyles();
  const { hairline } = useTheme();
  const format = useClockFormat();
  const backgroundColor = isDimmed ? hairline : occurrence.color;
  const remark = note ?? occurrence.location;
  return (
    <View testID={props.testID} style={[styles.row, isDimmed ? styles.outlined : styles.filled]}>
      <View style={[marks.stripe, { backgroundColor }]} />
      {typeof progress === 'number' && (
        <View
          testID="progress"
          style={[marks.progress, { width: `${progress * 100}%`, backgroundColor }]}
        />
      )}
      <Touchable
        aria-label={useCardLabel(props)}
        accessibilityActions={props.accessibilityActions}
        onAccessibilityAction={props.onAccessibilityAction}
        onPress={props.onPress}
        style={styles.body}
      >
        <View style={styles.line}>
          <Text
            variant="strong"
            tone={isDimmed ? 'muted' : 'text'}
            numberOfLines={1}
            style={[styles.title, styles.givesWay]}
          >
            {occurrence.title}
          </Text>
          {status !== undefined && (
            <Text variant="label" tone="accentText" numberOfLines={1} style={styles.whole}>
              {status}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={1}
            style={[styles.detail, styles.whole]}
          >
            {formatRange(occurrence, format)}
          </Text>
          {remark !== '' && (
            <Text
              variant="detail"
              tone={props.isWarning ? 'warning' : 'muted'}
              numberOfLines={1}
              style={[styles.detail, styles.givesWay]}
            >
              {remark}
            </Text>
          )}
        </View>
      </Touchable>
      {props.aside}
    </View>
  );
}

const marks = StyleSheet.create({
  stripe: {
    position: 'absolute',
    top: SPACE.md - SPACE.xxs,
    bottom: SPACE.md - SPACE.xxs,
    left: SPACE.md - SPACE.xxs,
    width: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2.5, borderRadius: RADIUS.pill },
});
