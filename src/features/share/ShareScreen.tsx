import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import schooner from '../../../assets/illustrations/schooner.png';
import { listWaypoints, type Voyage } from '../../domain/voyage';
import { useActiveVoyage } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ToastOutlet } from '../../ui/toast/ToastOutlet';
import { SidePanelLayout } from './SidePanelLayout';
import { TrayLayout } from './TrayLayout';
import { useCardEditor } from './useCardEditor';

function CardEditorScreen({ voyage }: { voyage: Voyage }) {
  const editor = useCardEditor(voyage);
  const { width, height } = useWindowDimensions();
  return (
    <>
      {width > height ? <SidePanelLayout editor={editor} /> : <TrayLayout editor={editor} />}
      <ToastOutlet />
    </>
  );
}

export function ShareScreen() {
  const voyage = useActiveVoyage();
  const hasLegs = listWaypoints(voyage).length > 1;
  if (hasLegs) return <CardEditorScreen key={voyage.id} voyage={voyage} />;
  return (
    <Screen>
      <EmptyState
        illustration={schooner}
        title="Nothing to share yet"
        message="Add at least two waypoints, and your route becomes a card to post."
      >
        <Button label="Add waypoints" variant="primary" size="large" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
