import { useDrag } from './dragStore';

export const useIsDragging = (): boolean => useDrag(({ preview }) => preview !== null);
