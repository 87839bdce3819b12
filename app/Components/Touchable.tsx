import { METRICS, OPACITY } from '@Constants/Theme';
import { acceptPress, noteControlGone } from '@Store/tapStore';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a role, a thumb-sized target and a pressed look. It ignores the second
 * tap of a pair whose first was meant for another control.
 */
export function Touchable({ style, role = 'button', onPress, ...props }: Props): ReactNode {
  const id = useId();
  useLayoutEffect(() => () => noteControlGone(id), [id]);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={onPress && ((event) => acceptPress(id, event) && onPress(event))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: METRICS.touch, minHeight: METRICS.touch, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
