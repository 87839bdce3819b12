import { TEXT_FONTS } from '@Constants/Fonts';
import { loadAsync } from 'expo-font';

/** Settles when text can be laid out. Icons are not waited for, since their size is fixed. */
export type LoadFonts = () => Promise<unknown>;

/** The icons are built in, through `app.config.ts`, and so is the text on Android. */
export const loadFonts: LoadFonts = () => loadAsync(TEXT_FONTS);
