import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import boldFontUrl from '../../src/assets/fonts/Mulish-Bold.ttf';
import extraBoldFontUrl from '../../src/assets/fonts/Mulish-ExtraBold.ttf';
import mediumFontUrl from '../../src/assets/fonts/Mulish-Medium.ttf';
import { fonts } from '../../src/theme';

const FONT_URLS = {
  [fonts.medium]: mediumFontUrl,
  [fonts.bold]: boldFontUrl,
  [fonts.extraBold]: extraBoldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

export async function loadFonts() {
  const fontFaces = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) =>
      new FontFace(family, `url(${url})`).load(),
    ),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}
