import { create } from 'zustand';

export interface PromptOption<Value> {
  label: string;
  value: Value;
  /** What this answer will do, shown under its label. */
  detail?: string;
  isDestructive?: boolean;
  /** It cannot be undone, so the user must tick a box first. */
  erases?: boolean;
}

interface Question<Value> {
  title: string;
  message?: string | null;
  options: PromptOption<Value>[];
  cancelLabel?: string;
}

export interface Prompt extends Question<unknown> {
  /** Takes the chosen option's index, or null for a dismissal. */
  answer: (index: number | null) => void;
}

export const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Asks in a bottom sheet. Resolves with the chosen value, or with null if it is dismissed. */
export function ask<Value>(question: Question<Value>): Promise<Value | null> {
  usePrompt.getState().prompt?.answer(null);
  return new Promise((resolve) => {
    const prompt: Prompt = {
      ...question,
      answer: (index) => {
        if (usePrompt.getState().prompt === prompt) usePrompt.setState({ prompt: null });
        resolve(index === null ? null : (question.options[index]?.value ?? null));
      },
    };
    usePrompt.setState({ prompt });
  });
}

/** Asks before something that loses data; `action` names the button that goes ahead. */
export async function confirm({
  action,
  erases,
  ...question
}: Omit<Question<true>, 'options'> & { action: string; erases?: boolean }): Promise<boolean> {
  const options = [{ label: action, value: true, isDestructive: true, erases }];
  return (await ask({ ...question, options })) ?? false;
}
