import type { Block } from './pageLayout';

/** The overview or one day. It starts on a new page, with its chart between `heading` and `body`. */
export type Section = { heading: Block; continuationTitle: Block; body: Block[] };
