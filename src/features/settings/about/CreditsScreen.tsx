import Anchor from 'lucide-react-native/icons/anchor';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { COASTLINE_CREDIT } from '../../../domain/disclaimer';
import { useServices } from '../../../services/ServicesContext';
import { Introduction } from '../Introduction';
import { SettingsPage } from '../SettingsPage';
import type { Note } from './NoteCard';
import { NoteGrid } from './NoteGrid';

const DATA_NOTES: Note[] = [
  {
    icon: MapIcon,
    title: 'Coastlines',
    text: `${COASTLINE_CREDIT}, under the Open Database License (ODbL). They are simplified for this app.`,
    address: 'openstreetmap.org/copyright',
  },
  {
    icon: MapPin,
    title: 'Towns',
    text: 'Names and positions of towns are selected from GeoNames, under the Creative Commons Attribution licence (CC BY 4.0).',
    address: 'geonames.org',
  },
  {
    icon: Anchor,
    title: 'Anchorages, itineraries and illustrations',
    text: 'Anchorages, other place names, itineraries and illustrations were made by an AI model. No skipper has reviewed them, so check each stop in a pilot book.',
  },
];

const DESIGN_NOTES: Note[] = [
  {
    icon: Type,
    title: 'Typeface',
    text: 'Brygada 1918, by the Brygada 1918 Project Authors, under the SIL Open Font License (OFL) 1.1.',
    address: 'openfontlicense.org',
  },
  {
    icon: Shapes,
    title: 'Icons',
    text: 'Lucide, by the Lucide contributors, under the ISC licence.',
    address: 'lucide.dev/license',
  },
];

export function CreditsScreen() {
  const attribution = useServices().tileHost?.attribution;
  const tileHostNotes = attribution ? [{ icon: Download, title: 'Detailed maps', text: attribution }] : [];
  return (
    <SettingsPage title="Chart data and licences">
      <Introduction heading="Drawn from open data" text="None of these sources is an official nautical chart." />
      <NoteGrid notes={[...DATA_NOTES, ...tileHostNotes, ...DESIGN_NOTES]} />
    </SettingsPage>
  );
}
