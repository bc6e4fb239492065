import { Image } from 'expo-image';
import { useTheme } from './theme';

const ASPECT_RATIO = 1000 / 900;

/** `source` is a PNG imported from assets/illustrations. `tintColor` defaults to the text colour. */
export function Illustration({ source, width, tintColor }: { source: number; width: number; tintColor?: string }) {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={source}
      tintColor={tintColor ?? colors.textPrimary}
      contentFit="contain"
      style={{ width, height: width / ASPECT_RATIO }}
    />
  );
}
