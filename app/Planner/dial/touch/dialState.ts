import type { Move } from '../../edit/moves';
import type { Occurrence, Scope } from '../../plan';
import type { Span } from '../../time/days';
import type { Arc } from '../layout/arcs';
import type { Point } from '../layout/geometry';
import type { Period } from '../layout/period';
import { type Drag, type Lift, liftOf } from './drag';
import type { Selection } from './hitTest';
import type { Reading, Rim } from './reading';
import type { DialScene } from './scene';
import type { StripFrame } from './strip';
import type { Finger, Trail } from './trail';

export interface DialMove extends Move {
  occurrence: Occurrence;
}

/** Moves that have been made and are not stored yet. The first is the one that was in hand. */
export interface Drop {
  moves: readonly [DialMove, ...DialMove[]];
  /** The dial follows the first move out of this period; null if it is to stay where it is. */
  period: Period | null;
}

/** `selection` is what a drag or a drop goes back to when it is over. */
export type Phase =
  | { name: 'idle'; selection?: undefined }
  | { name: 'selected'; selection: Selection }
  | { name: 'reading'; selection?: undefined; rim: Rim; trail: Trail<Reading> }
  | { name: 'dragging'; selection?: Selection; drag: Drag; strip?: StripFrame }
  | { name: 'awaitingScope'; selection?: Selection; drop: Drop; lift: Lift }
  | { name: 'saving'; selection?: Selection; drop: Drop };

export interface DialState {
  phase: Phase;
  /** Where the latest touch began, and whether that let go of an arc that showed its handles. */
  press: { point: Point; hasLetGo: boolean };
}

export type DialEvent =
  /** A finger came down. */
  | { type: 'press'; scene: DialScene; point: Point }
  /** It lifted at once, stayed for a long-press, or moved off before that. */
  | { type: 'tap'; scene: DialScene }
  | { type: 'hold' | 'grab'; scene: DialScene; finger: Finger }
  | { type: 'move'; finger: Finger; inWindow: Point }
  /** The week strip has measured itself for this drag. */
  | { type: 'findStrip'; strip: StripFrame }
  /** The wait that `awaitRest` asked for is over. */
  | { type: 'rest'; sinceMs: number }
  | { type: 'release'; atMs: number }
  /** A second finger came down, the system took the touch, or the app went out of sight. */
  | { type: 'cancel' }
  | { type: 'letGo' }
  | { type: 'select'; selection?: Selection }
  /** These arcs are now on the dial. */
  | { type: 'show'; arcs: readonly Arc[] }
  /** A screen reader or a key opened an occurrence, or moved it. */
  | { type: 'open'; occurrence: Occurrence }
  | { type: 'adjust'; drop: Drop }
  | { type: 'answer'; scope: Scope | null }
  /** `key` is the first move's occurrence now: a split gives it another. */
  | { type: 'saved'; key: string | null };

export type Haptic = 'lift' | 'step' | 'flush';

/** What a step leaves for the app to do. */
export type DialEffect =
  | { type: 'haptic'; haptic: Haptic }
  | { type: 'open'; occurrence: Occurrence }
  | { type: 'create'; span: Span; isSwept: boolean }
  | { type: 'awaitRest'; sinceMs: number }
  | { type: 'askScope'; drop: Drop }
  | { type: 'save'; drop: Drop; scope: Scope; isDragged: boolean };

export const IDLE: DialState = {
  phase: { name: 'idle' },
  press: { point: { x: 0, y: 0 }, hasLetGo: false },
};

/** The arc in hand, from its lifting until its drop is ready to be saved. */
export function liftIn({ phase }: DialState): Lift | null {
  if (phase.name === 'dragging') return liftOf(phase.drag);
  return phase.name === 'awaitingScope' ? phase.lift : null;
}

export const readingIn = ({ phase }: DialState): Reading | null =>
  phase.name === 'reading' ? phase.trail.latest.shown : null;

/** An arc shows its handles, so a touch takes it or them with no long-press. */
export const isGrabbable = ({ phase }: DialState): boolean =>
  phase.name === 'selected' && !phase.selection.isOnlyHighlighted;

export const isFingerBusy = ({ phase }: DialState): boolean =>
  phase.name === 'dragging' || phase.name === 'reading';

/** From a long-press until whatever came of it has been stored. */
export const isBusy = ({ phase }: DialState): boolean =>
  phase.name !== 'idle' && phase.name !== 'selected';
