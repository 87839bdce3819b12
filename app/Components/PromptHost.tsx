import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { type Prompt, type PromptOption, usePrompt } from '@Store/promptStore';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EraseConfirmation } from './EraseConfirmation';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows whatever `ask` is asking. */
export function PromptHost(): ReactNode {
  const prompt = usePrompt((state) => state.prompt);
  return prompt && <PromptSheet key={prompt.title} {...prompt} />;
}

function PromptSheet({ title, message, options, cancelLabel, answer }: Prompt): ReactNode {
  return (
    <Sheet title={title} onDismiss={() => answer(null)}>
      {!!message && <Text tone="muted">{message}</Text>}
      {options.map((option, index) => (
        <Answer key={option.label} option={option} onPress={() => answer(index)} />
      ))}
      <Button kind="link" label={cancelLabel ?? 'Cancel'} onPress={() => answer(null)} />
    </Sheet>
  );
}

interface AnswerProps {
  option: PromptOption<unknown>;
  onPress: () => void;
}

function Answer({ option, onPress }: AnswerProps): ReactNode {
  const styles = useStyles();
  const { label, detail, isDestructive, erases } = option;
  if (erases) return <EraseConfirmation action={label} onConfirm={onPress} />;
  if (!detail) {
    return (
      <Button kind={isDestructive ? 'destructive' : 'secondary'} label={label} onPress={onPress} />
    );
  }
  return (
    <Touchable aria-label={`${label}, ${detail}`} onPress={onPress} style={styles.answer}>
      <Text variant="strong" tone={isDestructive ? 'error' : 'text'}>
        {label}
      </Text>
      <Text variant="detail" tone="muted">
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  answer: {
    minHeight: METRICS.button,
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));
