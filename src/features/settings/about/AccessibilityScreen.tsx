import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Contrast from 'lucide-react-native/icons/contrast';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Palette from 'lucide-react-native/icons/palette';
import Speech from 'lucide-react-native/icons/speech';
import Wind from 'lucide-react-native/icons/wind';
import { Introduction } from '../Introduction';
import { SettingsPage } from '../SettingsPage';
import type { Note } from './NoteCard';
import { NoteGrid } from './NoteGrid';

const NOTES: Note[] = [
  {
    icon: Speech,
    title: 'VoiceOver',
    text: 'Each waypoint in the voyage panel reads as one item, with its distance, bearing and arrival time. Swipe up or down on it for its actions.',
  },
  {
    icon: Keyboard,
    title: 'Planning without the chart',
    text: 'Whatever you can do on the chart, you can do from the panel. Add a stop by searching for its name or by typing its position.',
  },
  {
    icon: ALargeSmall,
    title: 'Larger Text',
    text: 'Text follows the size you chose for your device. At the largest sizes the speed slider becomes two buttons. Labels on the chart grow less, so the panel repeats every figure.',
  },
  {
    icon: Wind,
    title: 'Reduce Motion',
    text: 'The chart jumps to a day instead of flying there, and screens fade instead of sliding.',
  },
  {
    icon: Palette,
    title: 'Colour',
    text: 'Each day has a number as well as a colour. Estimated legs are dashed, and every warning has an icon and words.',
  },
  {
    icon: Contrast,
    title: 'Contrast',
    text: 'Choose Light for a bright cockpit or Dark for a night watch. With Reduce Transparency, the toolbars over the chart are opaque.',
  },
];

export function AccessibilityScreen() {
  return (
    <SettingsPage title="Accessibility">
      <Introduction
        heading="The app follows your device"
        text="VoiceOver, Larger Text and Reduce Motion are in your device's Settings, under Accessibility."
      />
      <NoteGrid notes={NOTES} />
    </SettingsPage>
  );
}
