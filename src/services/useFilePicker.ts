import FileX from 'lucide-react-native/icons/file-x';
import { useShowToast } from '../ui/toast/ToastProvider';
import type { FileImport } from './Services';

/** Returns a function that opens the file picker and calls `onPick` unless the user cancels. */
export function useFilePicker(fileImport: FileImport, onPick: (uri: string) => void): () => Promise<void> {
  const showToast = useShowToast();
  return async function pickFile() {
    try {
      const uri = await fileImport.pickFile();
      if (uri !== null) onPick(uri);
    } catch {
      showToast({ icon: FileX, text: "Couldn't open that file" });
    }
  };
}
