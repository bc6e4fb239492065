import type { VoyageStorage } from '../src/store/VoyageStorage';

export const STORE_KEY = 'voyages';
export const BACKUP_KEY = 'voyages-backup';

export const browserStorage: VoyageStorage = {
  readStoreJson: async () => localStorage.getItem(STORE_KEY),
  saveStore: async (store) => localStorage.setItem(STORE_KEY, store.getJson()),
  readBackup: async () => JSON.parse(localStorage.getItem(BACKUP_KEY) ?? 'null'),
  writeBackup: async (backup) => localStorage.setItem(BACKUP_KEY, JSON.stringify(backup)),
  async archiveStoredData() {
    localStorage.setItem(`voyages-damaged-${Date.now()}`, localStorage.getItem(STORE_KEY) ?? '');
    localStorage.removeItem(STORE_KEY);
  },
  exportStoredData: async () => ({ fileName: 'voyages.json', contents: localStorage.getItem(STORE_KEY) ?? '' }),
};
