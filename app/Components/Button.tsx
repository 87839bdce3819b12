import { inkOn } from '@Constants/Ink';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  link: 'accentText',
} as const;

interface Props {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Fills the button in place of its kind's colour. */
  fill?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  fill,
  isBusy,
  isDisabled,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[kind], fill !== undefined && { backgroundColor: fill }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} />}
      <Text
        variant={kind === 'link' ? 'label' : 'strong'}
        tone={tone}
        style={[styles.label, fill !== undefined && { color: inkOn(fill) }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: METRICS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.card },
  destructive: { backgroundColor: theme.card },
  link: { minHeight: METRICS.touch, paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
}));
