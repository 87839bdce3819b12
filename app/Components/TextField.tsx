import { METRICS, RADIUS, SPACE, TYPE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Field } from './Field';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    ...TYPE.body,
    minHeight: METRICS.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.card,
    backgroundColor: theme.card,
    color: theme.text,
  },
  multiline: { minHeight: METRICS.button * 2, textAlignVertical: 'top' },
  invalid: { borderColor: theme.error },
}));
