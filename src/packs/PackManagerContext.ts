import { createContext } from 'react';
import type { PackManager } from './packManager';

/** `null` in a build with no tile host. */
export const PackManagerContext = createContext<PackManager | null>(null);
