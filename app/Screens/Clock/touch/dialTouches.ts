import type { Arc } from '@Planner/dial/layout/arcs';
import type { Band, Point } from '@Planner/dial/layout/geometry';
import type { Period } from '@Planner/dial/layout/period';
import { beginDrag, type Drag, draggedSpan, moveDrag } from '@Planner/dial/touch/drag';
import { periodDuring } from '@Planner/dial/touch/follow';
import { type Grip, gripOnLift, gripOnSelected, isDraggable } from '@Planner/dial/touch/grips';
import { hitTest } from '@Planner/dial/touch/hitTest';
import { newSlotAt } from '@Planner/editor/newSlot';
import type { Occurrence } from '@Planner/plan';
import { isSameSpan, type Span, toTimes } from '@Planner/time/days';
import { haptics } from '@Services/haptics';
import { askEditScope } from '@Store/actions/occurrenceActions';
import { selectArc, useSelection } from '@Store/selectionStore';
import { useSettings } from '@Store/settingsStore';

import { showPreview, useDrag } from './dragStore';
import { retimeAfterPaint } from './retime';

/** The share of the hub's radius in which a finger counts as in the centre. */
const DEAD_SHARE = 0.65;

export interface DialScene {
  arcs: readonly Arc[];
  period: Period;
  ring: Band;
  onOpen: (occurrence: Occurrence) => void;
  onCreate: (span: Span) => void;
}

/** Where the current touch began. */
let pressed: Point = { x: 0, y: 0 };
/** The finger that is down, if one is dragging. It moves far more often than the preview. */
let finger: { drag: Drag; arc: Arc | null } | null = null;

const selectedIn = ({ arcs }: DialScene): Arc | undefined =>
  arcs.find(({ key }) => key === useSelection.getState().selectedKey);

const handleGrip = (arc: Arc, point: Point): Grip | null =>
  isDraggable(arc) && !useSelection.getState().isOnlyHighlighted
    ? gripOnSelected(arc, point)
    : null;

function publish(drag: Drag, arc: Arc | null): void {
  const { grip, isParked } = drag;
  const span = draggedSpan(drag);
  const { preview } = useDrag.getState();
  if (preview && isSameSpan(preview.span, span) && preview.isParked === isParked) return;
  if (preview) haptics.step();
  else haptics.lift();
  const period = periodDuring(drag, useSettings.getState().clockFormat);
  showPreview({ arc, grip, span, period, isParked });
}

function take(
  scene: DialScene,
  arc: Arc | null,
  hold: Pick<Drag, 'grip' | 'original' | 'point'>,
): void {
  // A dropped arc is still waiting for its scope.
  if (useDrag.getState().preview) return;
  const drag = beginDrag({
    ...hold,
    period: scene.period,
    deadRadius: scene.ring.inner * DEAD_SHARE,
  });
  finger = { drag, arc };
  publish(drag, arc);
}

export function press(point: Point): void {
  pressed = point;
}

/** Takes the selected arc if the touch began on it, and otherwise lets go of it. */
function takeSelected(scene: DialScene, point: Point): boolean {
  const arc = selectedIn(scene);
  const grip = arc && handleGrip(arc, pressed);
  if (grip) take(scene, arc, { grip, original: arc.occurrence, point });
  else selectArc(null);
  return Boolean(grip);
}

/** A touch that moves before it becomes a long-press. */
export function grab(scene: DialScene, point: Point): void {
  if (takeSelected(scene, pressed)) follow(point);
}

export function longPress(scene: DialScene, point: Point): void {
  if (takeSelected(scene, point)) return;
  const hit = hitTest(pressed, scene.arcs, scene.period, scene.ring);
  if (hit.kind === 'empty') {
    take(scene, null, { grip: 'sweep', original: newSlotAt(hit.minute), point });
  } else if (hit.kind === 'arc' && isDraggable(hit.arc)) {
    const { arc } = hit;
    take(scene, arc, { grip: gripOnLift(arc, pressed), original: arc.occurrence, point });
  } else if (hit.kind === 'arc') {
    scene.onOpen(hit.arc.occurrence);
  }
}

export function tap(scene: DialScene, point: Point): void {
  const hit = hitTest(point, scene.arcs, scene.period, scene.ring);
  const selected = selectedIn(scene);
  if (selected && !(hit.kind === 'arc' && hit.arc === selected)) {
    if (!handleGrip(selected, point)) selectArc(null);
  } else if (hit.kind === 'arc') {
    selectArc(null);
    scene.onOpen(hit.arc.occurrence);
  } else if (hit.kind === 'empty') {
    scene.onCreate(newSlotAt(hit.minute));
  }
}

export function follow(point: Point): void {
  if (!finger) return;
  finger.drag = moveDrag(finger.drag, point);
  publish(finger.drag, finger.arc);
}

/** Puts the arc back. */
export function abandon(): void {
  if (!finger) return;
  finger = null;
  showPreview(null);
}

export async function release(scene: DialScene): Promise<void> {
  const { preview } = useDrag.getState();
  if (!finger || !preview) return;
  const { arc } = finger;
  const { span, period, isParked } = preview;
  finger = null;

  if (!arc) {
    if (!isParked) scene.onCreate(span);
  } else if (isSameSpan(span, arc.occurrence)) {
    selectArc(arc.key);
  } else {
    const scope = await askEditScope(arc.occurrence, toTimes(span));
    if (scope) return retimeAfterPaint({ occurrence: arc.occurrence, span, scope, period });
  }
  showPreview(null);
}
