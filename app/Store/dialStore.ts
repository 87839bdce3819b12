import {
  type DialEffect,
  type DialEvent,
  type DialState,
  IDLE,
} from '@Planner/dial/touch/dialState';
import { step } from '@Planner/dial/touch/machine';
import { create } from 'zustand';

export const useDial = create<DialState>(() => IDLE);

/** The one way that the dial's state changes. Returns what is left for the Clock to do. */
export function tellDial(event: DialEvent): DialEffect[] {
  const { state, effects } = step(useDial.getState(), event);
  useDial.setState(state, true);
  return effects;
}

export const cancelTouch = (): void => void tellDial({ type: 'cancel' });

export const letGoOfArc = (): void => void tellDial({ type: 'letGo' });
