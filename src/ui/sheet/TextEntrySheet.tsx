import { useState } from 'react';
import { TextField } from '../TextField';
import { findTextError, type TextRule } from '../textRules';
import type { Anchor } from '../Touchable';
import { FormSheet } from './FormSheet';

type TextEntrySheetProps = {
  title: string;
  fieldLabel: string;
  initialText: string;
  rule: TextRule;
  isMultiline?: boolean;
  anchor: Anchor;
  /** Called only with text that passes `rule`, and followed by `onClose`. */
  onSave: (text: string) => void;
  onClose: () => void;
};

/** Edits one name or note. */
export function TextEntrySheet({
  title,
  fieldLabel,
  initialText,
  rule,
  isMultiline = false,
  anchor,
  onSave,
  onClose,
}: TextEntrySheetProps) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorMessage = findTextError(text, rule);

  function handleSubmit() {
    setHasSubmitted(true);
    if (errorMessage) return;
    onSave(text);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      submitLabel="Save"
      anchor={anchor}
      hasChanges={text !== initialText}
      onSubmit={handleSubmit}
      onCancel={onClose}
    >
      <TextField
        accessibilityLabel={fieldLabel}
        placeholder={fieldLabel}
        autoFocus
        autoCapitalize={isMultiline ? 'sentences' : 'words'}
        multiline={isMultiline}
        value={text}
        maxLength={rule.maxLength}
        errorMessage={hasSubmitted ? errorMessage : null}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : handleSubmit}
      />
    </FormSheet>
  );
}
