import Palette from 'lucide-react-native/icons/palette';
import Ratio from 'lucide-react-native/icons/ratio';
import Route from 'lucide-react-native/icons/route';
import Shell from 'lucide-react-native/icons/shell';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import type { IconGlyph } from '../../../ui/Icon';
import { TextField } from '../../../ui/TextField';
import { CAPTION_RULE, findTextError } from '../../../ui/textRules';
import type { CardEditor } from '../useCardEditor';
import { IllustrationPicker } from './IllustrationPicker';
import { ScopePicker } from './ScopePicker';
import { SizePicker } from './SizePicker';
import { ThemePicker } from './ThemePicker';

type CardControl = {
  title: string;
  icon: IconGlyph;
  renderControl: (editor: CardEditor, container: 'panel' | 'tray') => ReactNode;
};

// The pickers are memoized and take only what they show, so a caption keystroke renders none of them.
export const CARD_CONTROLS: readonly CardControl[] = [
  {
    title: 'Show',
    icon: Route,
    renderControl: ({ voyage, route, dayRoute, updateDraft }) => (
      <ScopePicker voyageId={voyage.id} route={route} selectedDay={dayRoute} updateDraft={updateDraft} />
    ),
  },
  {
    title: 'Theme',
    icon: Palette,
    renderControl: ({ route, design, updateDraft }) => (
      <ThemePicker route={route} selectedTheme={design.theme} updateDraft={updateDraft} />
    ),
  },
  {
    title: 'Illustration',
    icon: Shell,
    renderControl: ({ illustration, updateDraft }) => (
      <IllustrationPicker selection={illustration} updateDraft={updateDraft} />
    ),
  },
  {
    title: 'Caption',
    icon: Type,
    renderControl: ({ captionInput, changeCaption }, container) => (
      <TextField
        accessibilityLabel="Caption"
        placeholder="A line for the log"
        // In the tray, a single line gives the keyboard a Done key, which uncovers the tabs.
        multiline={container === 'panel'}
        value={captionInput}
        onChangeText={changeCaption}
        maxLength={CAPTION_RULE.maxLength}
        errorMessage={findTextError(captionInput, CAPTION_RULE)}
      />
    ),
  },
  {
    title: 'Size',
    icon: Ratio,
    renderControl: ({ design, updateDraft }, container) => (
      <SizePicker format={design.format} hasPixelSize={container === 'tray'} updateDraft={updateDraft} />
    ),
  },
];
