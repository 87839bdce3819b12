import { type Prompt, usePrompt } from '@Store/promptStore';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows whatever `ask` is asking. */
export function PromptHost(): ReactNode {
  const prompt = usePrompt((state) => state.prompt);
  return prompt && <PromptSheet key={prompt.title} {...prompt} />;
}

function PromptSheet({ title, message, options, cancelLabel, answer }: Prompt): ReactNode {
  return (
    <Sheet title={title} onDismiss={() => answer(null)}>
      {!!message && <Text tone="muted">{message}</Text>}
      {options.map(({ label, isDestructive }, index) => (
        <Button
          key={label}
          kind={isDestructive ? 'destructive' : 'secondary'}
          label={label}
          onPress={() => answer(index)}
        />
      ))}
      <Button kind="link" label={cancelLabel ?? 'Cancel'} onPress={() => answer(null)} />
    </Sheet>
  );
}
