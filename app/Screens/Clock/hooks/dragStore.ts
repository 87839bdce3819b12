import type { Arc } from '@Planner/dial/arcs';
import type { Drag } from '@Planner/dial/drag';
import type { Period } from '@Planner/dial/period';
import type { Span } from '@Planner/time';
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

export const useDrag = create<{ preview: DragPreview | null }>(() => ({ preview: null }));

export const showPreview = (preview: DragPreview | null): void => useDrag.setState({ preview });
