import { create } from 'zustand';

import { lastChange, type UndoStep } from './planStore';

/** What a screen can spare for the message without hiding what matters on it. */
export interface MessageRoom {
  /** The free height above the tab bar. */
  below: number;
  /** The height of the screen's header, which the message may take. */
  above: number;
}

interface State {
  /** Null on a screen that can scroll anything out from under the message. */
  room: MessageRoom | null;
  /** False on a screen with no bar of controls at its foot. */
  hasFootBar: boolean;
  /** How far down the window a control lies that the user may tap again, and the change that it made. */
  finger: { y: number; step: UndoStep | undefined } | null;
}

export const useMessageRoom = create<State>(() => ({ room: null, hasFootBar: true, finger: null }));

export const setMessageRoom = (room: MessageRoom | null): void => useMessageRoom.setState({ room });

/** Lets the message sink to the foot of the window, until the returned function is called. */
export function freeTheFoot(): () => void {
  useMessageRoom.setState({ hasFootBar: false });
  return () => useMessageRoom.setState({ hasFootBar: true });
}

/** Call it just after a change, for that change's message. */
export const keepMessageOff = (y: number | undefined): void =>
  useMessageRoom.setState({ finger: y === undefined ? null : { y, step: lastChange() } });
