import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useServices } from '../../../services/ServicesContext';
import { Introduction } from '../Introduction';
import { SettingsPage } from '../SettingsPage';
import type { Note } from './NoteCard';
import { NoteGrid } from './NoteGrid';

const NOTES: Note[] = [
  {
    icon: EyeOff,
    title: 'No account, no tracking',
    text: 'There is no sign-in. The app collects no usage data and sends no marketing messages.',
  },
  {
    icon: MapPinOff,
    title: 'No location',
    text: 'The app never asks for your location and cannot see where you are.',
  },
  {
    icon: Smartphone,
    title: 'Your voyages',
    text: "They are stored on this device and in your device's own backups. A voyage goes anywhere else only when you share or export it.",
  },
  {
    icon: Search,
    title: 'Search and place names',
    text: 'Search, suggested names and routes around land use data built into the app. What you type stays on the device.',
  },
  {
    icon: MapIcon,
    title: "Apple's map",
    text: 'The Map and Satellite layers load from Apple, which sees the area requested and your network address. The Chart layer requests nothing.',
  },
];

const TILE_HOST_NOTE: Note = {
  icon: Download,
  title: 'Detailed maps',
  text: 'When you download a detailed map, its provider sees the area requested and your network address. Viewing it afterwards requests nothing.',
};

export function PrivacyScreen() {
  const { tileHost } = useServices();
  return (
    <SettingsPage title="Privacy">
      <Introduction
        heading="Nothing is collected"
        text="Map providers see the area requested. Nothing else leaves the device."
      />
      <NoteGrid notes={tileHost ? [...NOTES, TILE_HOST_NOTE] : NOTES} />
    </SettingsPage>
  );
}
