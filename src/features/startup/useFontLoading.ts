import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadTypefaces, type Typefaces } from '../../render/typefaces';
import { useServices } from '../../services/ServicesContext';
import { SERIF_FONT_ASSETS } from '../../ui/theme';

/** Loads the serif for text views and for Skia. Returns `null` until then; a failure reaches the error boundary. */
export function useFontLoading(): Typefaces | null {
  const { readAssetBytes } = useServices();
  const [typefaces, setTypefaces] = useState<Typefaces | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([loadTypefaces(readAssetBytes), loadFonts(SERIF_FONT_ASSETS)])
      .then(([loadedTypefaces]) => setTypefaces(loadedTypefaces))
      .catch(setError);
  }, [readAssetBytes]);

  if (error) throw error;
  return typefaces;
}
