import { useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

/**
 * Follows a store while `isLive`, and otherwise holds the last value, so that a screen which is
 * mounted but hidden does no work.
 */
export function useStoreWhile<State, Value>(
  isLive: boolean,
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const [held, hold] = useState(() => select(store.getState()));
  const value = useStore(store, (state) => (isLive ? select(state) : held));
  if (value !== held) hold(value);
  return value;
}
