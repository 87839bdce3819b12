import { isSameSpan } from '../../time/days';
import { angleOf, type Point } from '../layout/geometry';
import {
  type DialEffect,
  type DialEvent,
  type DialState,
  type Drop,
  type Haptic,
  isBusy,
  isFingerBusy,
  isGrabbable,
  type Phase,
} from './dialState';
import {
  awaitsRest,
  beginDrag,
  type Drag,
  type Hold,
  liftOf,
  moveDrag,
  restDrag,
  spanOnRelease,
} from './drag';
import { isDraggable } from './grips';
import { type Hit, hitTest, type Selection } from './hitTest';
import { readRim, rimOf } from './reading';
import type { DialScene } from './scene';
import { slotAt } from './slots';
import { dayUnder } from './strip';
import { beginTrail, extendTrail, type Finger, shownAtRelease } from './trail';

type Dragging = Extract<Phase, { name: 'dragging' }>;
type Outcome = [next: Phase, ...effects: DialEffect[]];

const atRest = (selection?: Selection): Phase =>
  selection ? { name: 'selected', selection } : { name: 'idle' };

const felt = (haptic: Haptic): DialEffect => ({ type: 'haptic', haptic });

const pressedOn = ({ phase, press }: DialState, scene: DialScene): Hit =>
  hitTest(press.point, scene, phase.selection);

/** The part of an arc that a long-press would take. */
function heldIn(hit: Hit): Extract<Hold, { grip: unknown }> | undefined {
  if (hit.kind === 'empty') return hit.freeEnd;
  return 'arc' in hit ? { arc: hit.arc, grip: hit.grip } : undefined;
}

/** A touch anywhere but on the selected arc or its handles lets go of it. */
function onPress(state: DialState, { scene, point }: DialEvent & { type: 'press' }): DialState {
  if (isFingerBusy(state)) return state;
  const { phase } = state;
  const isAway =
    phase.name === 'selected' &&
    heldIn(hitTest(point, scene, phase.selection))?.arc.key !== phase.selection.key;
  return {
    phase: isAway ? atRest() : phase,
    press: { point, hasLetGo: isAway && isGrabbable(state) },
  };
}

function onTap(state: DialState, scene: DialScene): Outcome {
  const hit = pressedOn(state, scene);
  if (hit.kind === 'handle') return [state.phase];
  if (hit.kind === 'arc') return [atRest(), { type: 'open', occurrence: hit.arc.occurrence }];
  if (hit.kind === 'none' || state.press.hasLetGo || isGrabbable(state)) return [atRest()];
  const isOnRim = hit.kind === 'rim';
  const { startMinute, endMinute } = slotAt(state.press.point, scene, { isOnRim });
  return [atRest(), { type: 'create', span: { startMinute, endMinute }, isSwept: false }];
}

function onHold(state: DialState, scene: DialScene, finger: Finger): Outcome {
  const { phase, press } = state;
  const hit = pressedOn(state, scene);
  if (hit.kind === 'none') return [phase];
  if (hit.kind === 'rim') {
    const rim = rimOf(scene);
    const trail = beginTrail(finger, readRim(rim, angleOf(finger.point)));
    return [{ name: 'reading', rim, trail }, felt('lift')];
  }
  const hold: Hold = heldIn(hit) ?? { arc: null, slot: slotAt(press.point, scene) };
  if (hold.arc && !isDraggable(hold.arc)) {
    return [atRest(), { type: 'open', occurrence: hold.arc.occurrence }];
  }
  // A thumb settles while it waits for a long-press, and that is not travel. A selected arc needs
  // no wait, so there the finger has been travelling since it came down.
  const from = isGrabbable(state) ? { ...finger, point: press.point } : finger;
  const drag = beginDrag(scene, hold, from);
  const lifted: Dragging = { name: 'dragging', selection: phase.selection, drag };
  const [next, ...effects] = onDrag(lifted, moveDrag(drag, finger));
  return [next, felt('lift'), ...effects.filter(({ type }) => type !== 'haptic')];
}

function onDrag(phase: Dragging, drag: Drag): Outcome {
  const [before, lift] = [liftOf(phase.drag), liftOf(drag)];
  const effects: DialEffect[] = [];
  if (drag.hold !== phase.drag.hold) effects.push(felt('lift'));
  else if (lift !== before) effects.push(felt(lift.isFlush ? 'flush' : 'step'));
  const { rest } = drag.trail.latest;
  // A finger can creep far enough to count without ever leaving the place where it stopped.
  const isAwaited = rest === phase.drag.trail.latest.rest && awaitsRest(phase.drag);
  if (!isAwaited && awaitsRest(drag)) effects.push({ type: 'awaitRest', sinceMs: rest.sinceMs });
  return [{ ...phase, drag }, ...effects];
}

function onMove(phase: Phase, finger: Finger, inWindow: Point): Outcome {
  if (phase.name === 'dragging') {
    const day = phase.strip && dayUnder(phase.strip, inWindow);
    return onDrag(phase, moveDrag(phase.drag, finger, day));
  }
  if (phase.name !== 'reading') return [phase];
  const reading = readRim(phase.rim, angleOf(finger.point));
  const before = phase.trail.latest.shown;
  const isSame = reading.arc === before.arc && isSameSpan(reading.span, before.span);
  const next = { ...phase, trail: extendTrail(phase.trail, finger, isSame ? before : reading) };
  return reading.arc && !isSame ? [next, felt('step')] : [next];
}

function onDrop({ drag, selection }: Dragging, atMs: number): Outcome {
  const lift = shownAtRelease(drag.trail, atMs);
  const { arc, span, over } = lift;
  if (over === 'centre') return [atRest(selection)];
  if (!arc) return [atRest(), { type: 'create', span, isSwept: lift.grip !== null }];

  const { occurrence, key } = arc;
  const to = spanOnRelease(lift);
  if (isSameSpan(to, occurrence)) return [atRest({ key, isOnlyHighlighted: false })];

  const drop: Drop = { moves: [{ occurrence, to }], period: over === 'ring' ? lift.period : null };
  const kept = selection?.isOnlyHighlighted ? undefined : selection;
  return occurrence.recurrence
    ? [
        { name: 'awaitingScope', selection: kept, drop, lift },
        { type: 'askScope', drop },
      ]
    : [
        { name: 'saving', selection: kept, drop },
        { type: 'save', drop, scope: 'this', isDragged: true },
      ];
}

function onRelease(phase: Phase, atMs: number): Outcome {
  if (phase.name === 'dragging') return onDrop(phase, atMs);
  if (phase.name !== 'reading') return [phase];
  const { arc } = shownAtRelease(phase.trail, atMs);
  return [atRest(arc ? { key: arc.key, isOnlyHighlighted: true } : undefined)];
}

/** A drag means nothing once the arcs under it have changed, nor a selection once its arc has gone. */
function onShow(phase: Phase, arcs: DialScene['arcs']): Phase {
  const selection = arcs.some(({ key }) => key === phase.selection?.key)
    ? phase.selection
    : undefined;
  if (phase.name === 'dragging') return phase.drag.scene.arcs === arcs ? phase : atRest(selection);
  if (phase.name === 'reading') return phase.rim.scene.arcs === arcs ? phase : atRest();
  return phase.name === 'selected' && !selection ? atRest() : phase;
}

function outcomeOf(state: DialState, event: Exclude<DialEvent, { type: 'press' }>): Outcome {
  const { phase } = state;
  const { selection } = phase;
  switch (event.type) {
    case 'tap':
      return isBusy(state) ? [phase] : onTap(state, event.scene);
    case 'hold':
      return isBusy(state) ? [phase] : onHold(state, event.scene, event.finger);
    case 'grab':
      return isGrabbable(state) ? onHold(state, event.scene, event.finger) : [phase];
    case 'move':
      return onMove(phase, event.finger, event.inWindow);
    case 'findStrip':
      return [phase.name === 'dragging' ? { ...phase, strip: event.strip } : phase];
    case 'rest':
      return phase.name === 'dragging' && phase.drag.trail.latest.rest.sinceMs === event.sinceMs
        ? onDrag(phase, restDrag(phase.drag))
        : [phase];
    case 'release':
      return onRelease(phase, event.atMs);
    case 'cancel':
      return [isFingerBusy(state) ? atRest(selection) : phase];
    case 'letGo':
      return [phase.name === 'selected' ? atRest() : phase];
    case 'select':
      return [atRest(event.selection)];
    case 'show':
      return [onShow(phase, event.arcs)];
    case 'open':
      return isBusy(state) ? [phase] : [atRest(), event];
    case 'adjust':
      if (isBusy(state)) return [phase];
      return [
        { name: 'saving', drop: event.drop },
        { type: 'save', drop: event.drop, scope: 'this', isDragged: false },
      ];
    case 'answer':
      if (phase.name !== 'awaitingScope') return [phase];
      if (!event.scope) return [atRest(selection)];
      return [
        { name: 'saving', selection, drop: phase.drop },
        { type: 'save', drop: phase.drop, scope: event.scope, isDragged: true },
      ];
    case 'saved':
      if (phase.name !== 'saving') return [phase];
      return [atRest(selection && event.key ? { ...selection, key: event.key } : undefined)];
  }
}

/** The dial's one state machine. The state is the same object if the event changed nothing. */
export function step(
  state: DialState,
  event: DialEvent,
): { state: DialState; effects: DialEffect[] } {
  if (event.type === 'press') return { state: onPress(state, event), effects: [] };
  const [phase, ...effects] = outcomeOf(state, event);
  return { state: phase === state.phase ? state : { ...state, phase }, effects };
}
