import latinExtendedFont from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinFont from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

/** A name in react-native-web's system font stack, ahead of the faces of Windows and Linux. */
const SYSTEM_FONT_FAMILY = 'BlinkMacSystemFont';

/** Makes Inter the system face, because it resembles the phones' faces on every computer. */
export async function loadSystemFont(): Promise<void> {
  for (const font of [latinExtendedFont, latinFont]) {
    const source = `url("${Asset.fromModule(font).uri}")`;
    const fontFace = new FontFace(SYSTEM_FONT_FAMILY, source, { weight: '100 900' });
    document.fonts.add(await fontFace.load());
  }
}
