import { createContext, useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import type { IconGlyph } from '../Icon';
import { useRequiredContext } from '../useRequiredContext';
import type { Message } from './MessagePill';

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;
/** A longer text stays for the extended duration, as does a toast with an action. */
const MAX_SHORT_TEXT_LENGTH = 50;

export type Toast = Message & { icon: IconGlyph };
type VisibleToast = Toast & { sequenceNumber: number };
/** Replaces the visible toast. `null` dismisses it. */
type ShowToast = (toast: Toast | null) => void;

export const VisibleToastContext = createContext<VisibleToast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [visibleToast, setVisibleToast] = useState<VisibleToast | null>(null);
  const toastCountRef = useRef(0);

  const showToast = useCallback((toast: Toast | null) => {
    toastCountRef.current += 1;
    setVisibleToast(toast && { ...toast, sequenceNumber: toastCountRef.current });
  }, []);

  useEffect(() => {
    if (!visibleToast) return;
    const isExtended = visibleToast.action || visibleToast.text.length > MAX_SHORT_TEXT_LENGTH;
    const timeoutId = setTimeout(() => setVisibleToast(null), isExtended ? EXTENDED_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [visibleToast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
