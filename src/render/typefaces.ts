import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { createContext } from 'react';
import { SERIF_FONT_ASSETS, type SerifFamily } from '../ui/theme';
import { useRequiredContext } from '../ui/useRequiredContext';

export type Typefaces = Record<SerifFamily, SkTypeface>;

export async function loadTypefaces(readAssetBytes: (asset: number) => Promise<Uint8Array>): Promise<Typefaces> {
  const entries = Object.entries(SERIF_FONT_ASSETS).map(async ([family, asset]) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(await readAssetBytes(asset)));
    if (!typeface) throw new Error(`The font asset of family "${family}" could not be decoded`);
    return [family, typeface];
  });
  return Object.fromEntries(await Promise.all(entries));
}

export const TypefacesContext = createContext<Typefaces | null>(null);

export function useTypefaces(): Typefaces {
  return useRequiredContext(TypefacesContext, 'TypefacesContext');
}
