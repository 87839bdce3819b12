import type { HomeWidget } from './homeWidget';

export const homeWidget: HomeWidget | null = null;
