import { TEXT_FONTS } from '@Constants/Fonts';

import type { LoadFonts } from './fonts';

const ICONS = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

/** In a browser an asset is its address. The file is fetched when it is first needed. */
function declare([family, asset]: [string, unknown]): FontFace {
  const face = new FontFace(family, `url("${asset}")`, { display: 'block' });
  document.fonts.add(face);
  return face;
}

// Not expo-font, which restyles the page for each font and then polls for it.
export const loadFonts: LoadFonts = () => {
  declare(['Ionicons', ICONS]);
  return Promise.all(Object.entries(TEXT_FONTS).map((font) => declare(font).load()));
};
