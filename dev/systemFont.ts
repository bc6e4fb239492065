import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONT_ASSETS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/**
 * Stands Inter in for the iOS system font. react-native-web's font stack names "Segoe UI" directly after Apple's
 * fonts, so a Mac keeps the real one. Inter is set slightly smaller to match the widths of San Francisco.
 */
export async function loadSystemFontSubstitute(): Promise<void> {
  const loads = Object.entries(FONT_ASSETS_BY_WEIGHT).map(async ([weight, asset]) => {
    const descriptors = { weight, sizeAdjust: '96%' };
    document.fonts.add(await new FontFace('Segoe UI', `url("${Asset.fromModule(asset).uri}")`, descriptors).load());
  });
  await Promise.all(loads);
}
