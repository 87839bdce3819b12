import { loadFonts } from '@Services/fonts';
import { create } from 'zustand';

export const useFonts = create(() => ({ areReady: false }));

/** If a font fails, the system's stands in. */
export async function prepareFonts(): Promise<void> {
  await Promise.allSettled([loadFonts()]);
  useFonts.setState({ areReady: true });
}
