import type { OnOtherTabWrite } from './otherTabs';

export const onOtherTabWrite: OnOtherTabWrite = (listener) => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
