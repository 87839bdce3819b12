import { inkOn } from '@Constants/Ink';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, TintContext, useTheme } from '@Hooks/useTheme';
import { type ReactNode, use } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  role: 'radio' | 'checkbox' | 'button';
  label: string;
  /** Follows the label, which then keeps to one line and gives way to it. */
  detail?: string;
  /** For screen readers, where the label is too short to speak. */
  name?: string;
  /** Shown as a dot, and as the fill once chosen. */
  color?: string;
  isChosen: boolean;
  /** Shares its row's width with the others, so that many short labels fit in one row. */
  isSnug?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pill that is filled while it is chosen. */
export function Chip(props: Props): ReactNode {
  const { role, label, detail, name = label, color, isChosen, isSnug, onPress, style } = props;
  const styles = useStyles();
  const { accent } = useTheme();
  const fill = color ?? (isChosen ? use(TintContext) : undefined) ?? accent;
  const ink = isChosen && { color: inkOn(fill) };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      aria-label={name}
      onPress={onPress}
      style={[styles.target, isSnug && styles.snugTarget, style]}
    >
      <View style={[styles.chip, isSnug && styles.snug, isChosen && { backgroundColor: fill }]}>
        {color && <View style={[styles.dot, { backgroundColor: isChosen ? inkOn(fill) : fill }]} />}
        <Text
          variant="label"
          numberOfLines={detail === undefined ? undefined : 1}
          style={[styles.label, ink]}
        >
          {label}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="muted" style={[styles.detail, ink]}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  snugTarget: { flexGrow: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
  // The margin stands in for a gap, which would take room from the targets.
  snug: { justifyContent: 'center', marginHorizontal: SPACE.xxs, paddingHorizontal: SPACE.xs },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0 },
}));
