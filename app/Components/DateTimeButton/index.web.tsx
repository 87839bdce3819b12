import { METRICS } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { toDay, toDayId, toMinute, toTimeOfDay } from '@Planner/time/days';
import { type CSSProperties, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { DateTimeButtonProps } from './props';

const INVISIBLE_COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the children, for its picker and its keyboard. */
export function DateTimeButton(props: DateTimeButtonProps): ReactNode {
  const { mode, value, onChange, label, style, children } = props;
  const styles = useStyles();
  const input = useRef<HTMLInputElement>(null);
  const [isFocused, setFocused] = useState(false);
  const text = mode === 'date' ? toDayId(value) : toTimeOfDay(value);

  // Not a controlled input: React would reset a half-typed date.
  useEffect(() => {
    if (input.current && input.current.value !== text) input.current.value = text;
  }, [text, isFocused]);

  return (
    <View style={[styles.target, style, isFocused && styles.focused]}>
      <View aria-hidden>{children}</View>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        required
        {...(mode === 'date' && { min: '1900-01-01', max: '2999-12-31' })}
        style={INVISIBLE_COVER}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onInput={({ currentTarget: { value: typed, validity } }) => {
          if (!validity.valid) return;
          onChange(mode === 'date' ? toDay(typed) : toMinute(`1970-01-01T${typed}`));
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: METRICS.touch, justifyContent: 'center' },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: theme.accentText },
}));
