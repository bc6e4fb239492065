import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { loadStore, type LoadResult } from '../../store/loadStore';

/** `loadResult` is `null` until the first load has finished. */
export function useStoreLoading(): { loadResult: LoadResult | null; reloadStore: () => Promise<LoadResult> } {
  const { storage } = useServices();
  const [loadResult, setLoadResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    void loadStore(storage).then(setLoadResult);
  }, [storage]);

  const reloadStore = useCallback(async () => {
    const result = await loadStore(storage);
    setLoadResult(result);
    return result;
  }, [storage]);

  return { loadResult, reloadStore };
}
