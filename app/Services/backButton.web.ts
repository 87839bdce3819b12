import type { InterceptBack } from './backButton';

const handlers: (() => void)[] = [];

function onKeyDown({ key }: KeyboardEvent): void {
  if (key === 'Escape') handlers.at(-1)?.();
}

/** Escape is the browser's Back. As on Android, the newest handler alone hears it. */
export const interceptBack: InterceptBack = (onBack) => {
  handlers.push(onBack);
  window.addEventListener('keydown', onKeyDown, { capture: true });
  return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
};
