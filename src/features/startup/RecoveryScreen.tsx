import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/format';
import { useServices } from '../../services/ServicesContext';
import { createAppStore, type AppStore } from '../../store/appStore';
import { replaceStoredData, type LoadFailure, type LoadResult, type RestorableBackup } from '../../store/loadStore';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Text } from '../../ui/Text';
import type { Anchor } from '../../ui/Touchable';
import { FailureScreen } from './FailureScreen';

const FAILURE_MESSAGES: Record<LoadFailure['status'], string> = {
  unreadable: "The saved file couldn't be read.\nNothing has been deleted.",
  newerFormat: 'They were saved by a newer version of the app. Update the app to open them. Nothing has been deleted.',
};

function formatBackupSummary({ savedAt, voyageCount }: RestorableBackup): string {
  const savedTime = DateTime.fromISO(savedAt, { locale: 'en-US' });
  const date = savedTime.hasSame(DateTime.now(), 'day') ? 'today' : savedTime.toFormat('d LLL yyyy');
  return `Backup from ${date}, ${savedTime.toFormat('HH:mm')} · ${formatCount(voyageCount, 'voyage')}`;
}

export function RecoveryScreen({ failure, onReload }: { failure: LoadFailure; onReload: () => Promise<LoadResult> }) {
  const { storage, sharing, dialogs } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { status, backup } = failure;

  async function runAction(performAction: () => Promise<void>, failureMessage: string) {
    setIsBusy(true);
    setErrorMessage(null);
    await performAction().catch(() => setErrorMessage(failureMessage));
    setIsBusy(false);
  }

  async function reloadOrThrow() {
    const result = await onReload();
    if (result.status !== 'loaded') throw new Error(`loadStore returned status "${result.status}"`);
  }

  const retryLoad = () => runAction(reloadOrThrow, "The file still couldn't be opened.");

  const replaceData = (store: AppStore) =>
    runAction(
      () => replaceStoredData(storage, store).then(reloadOrThrow),
      "Couldn't write to this device. Free some space and try again.",
    );

  const exportData = (anchor: Anchor) =>
    runAction(async () => sharing.shareFile(await storage.exportStoredData(), anchor), "Couldn't export the file.");

  async function confirmReplacement(title: string, confirmLabel: string, store: AppStore) {
    const message =
      "The current file stays on this device, but the app won't offer it again. Export it first to keep a copy.";
    if (await dialogs.confirmAction({ title, message, confirmLabel })) await replaceData(store);
  }

  return (
    <FailureScreen title="Your voyages couldn't be opened" message={FAILURE_MESSAGES[status]}>
      <Button
        label="Try again"
        icon={RotateCw}
        variant="primary"
        size="large"
        isDisabled={isBusy}
        onPress={retryLoad}
      />
      {backup && (
        <>
          <Button
            label="Restore the last backup"
            icon={ArchiveRestore}
            variant="raised"
            size="large"
            isDisabled={isBusy}
            onPress={() => confirmReplacement('Restore the last backup?', 'Restore', backup.store)}
          />
          <Text variant="footnote" color="textSecondary" style={styles.backupSummary}>
            {formatBackupSummary(backup)}
          </Text>
        </>
      )}
      <Button
        label="Export the file"
        icon={Share}
        variant="plain"
        color="accent"
        size="large"
        isDisabled={isBusy}
        onPress={exportData}
      />
      {!backup && status === 'unreadable' && (
        <Button
          label="Start with no voyages"
          variant="plain"
          color="textSecondary"
          isDisabled={isBusy}
          onPress={() => confirmReplacement('Start with no voyages?', 'Start again', createAppStore())}
        />
      )}
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </FailureScreen>
  );
}

const styles = StyleSheet.create({ backupSummary: { textAlign: 'center' } });
