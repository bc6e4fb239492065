import { DEFAULT_VOYAGE_NAME } from '../../domain/voyage';
import { VOYAGE_NAME_RULE } from '../textRules';
import type { Anchor } from '../Touchable';
import { TextEntrySheet } from './TextEntrySheet';

type RenameVoyageSheetProps = { name: string; anchor: Anchor; onSave: (name: string) => void; onClose: () => void };

export function RenameVoyageSheet({ name, ...sheetProps }: RenameVoyageSheetProps) {
  return (
    <TextEntrySheet
      title="Rename voyage"
      fieldLabel="Voyage name"
      initialText={name === DEFAULT_VOYAGE_NAME ? '' : name}
      rule={VOYAGE_NAME_RULE}
      {...sheetProps}
    />
  );
}
