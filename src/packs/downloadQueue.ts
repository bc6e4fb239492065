import { listRegionIdsInState, subscribeToPackStates, type PackStore } from './packStore';

type RunDownload = (regionId: string, signal: AbortSignal) => Promise<void>;

type DownloadQueue = {
  /** A disabled queue aborts its download and changes no state, so enabling it resumes. It starts disabled. */
  setEnabled: (isEnabled: boolean) => void;
  /** Resolves when the running download of `regionId`, if any, has written its last file. */
  waitForDownload: (regionId: string) => Promise<void>;
};

/** Runs the first pack that is in state "downloading", and aborts it when it leaves that state. */
export function createDownloadQueue(store: PackStore, runDownload: RunDownload): DownloadQueue {
  let isQueueEnabled = false;
  let activeDownload: { regionId: string; controller: AbortController; completion: Promise<void> } | null = null;

  function startDownload(regionId: string): void {
    const controller = new AbortController();
    const completion = runDownload(regionId, controller.signal).finally(() => {
      activeDownload = null;
      updateQueue();
    });
    activeDownload = { regionId, controller, completion };
  }

  function updateQueue(): void {
    const [nextRegionId] = isQueueEnabled ? listRegionIdsInState(store, 'downloading') : [];
    if (activeDownload?.regionId === nextRegionId) return;
    if (activeDownload) activeDownload.controller.abort();
    else if (nextRegionId) startDownload(nextRegionId);
  }

  subscribeToPackStates(store, updateQueue);
  return {
    setEnabled(isEnabled) {
      isQueueEnabled = isEnabled;
      updateQueue();
    },
    async waitForDownload(regionId) {
      if (activeDownload?.regionId === regionId) await activeDownload.completion;
    },
  };
}
