import type { Arc } from '@Planner/dial/layout/arcs';
import type { Period } from '@Planner/dial/layout/period';
import type { Drag } from '@Planner/dial/touch/drag';
import type { Occurrence } from '@Planner/plan';
import type { Span } from '@Planner/time/days';
import { create } from 'zustand';

/** What a drag shows. It changes once a step, and nothing is stored until the drop. */
export interface DragPreview {
  /** The lifted arc, as it lay before the drag; null while a new event is swept out. */
  arc: Arc | null;
  grip: Drag['grip'];
  span: Span;
  period: Period;
  isParked: boolean;
}

interface DragState {
  preview: DragPreview | null;
  /** A dropped occurrence with its new times, for the frame between its drawing and its saving. */
  landing: Occurrence | null;
}

export const useDrag = create<DragState>(() => ({ preview: null, landing: null }));

export const showPreview = (preview: DragPreview | null): void => useDrag.setState({ preview });
