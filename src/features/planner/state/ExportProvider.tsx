import { createContext, type PropsWithChildren } from 'react';
import { useVoyageExport } from '../../../export/useVoyageExport';
import { useServices } from '../../../services/ServicesContext';
import { useRequiredContext } from '../../../ui/useRequiredContext';

const ExportContext = createContext<ReturnType<typeof useVoyageExport> | null>(null);

export const useExportCommands = () => useRequiredContext(ExportContext, 'ExportContext');

/** Shares one export in progress between the voyage menu, which starts it, and the busy message. */
export function ExportProvider({ children }: PropsWithChildren) {
  return <ExportContext value={useVoyageExport(useServices())}>{children}</ExportContext>;
}
