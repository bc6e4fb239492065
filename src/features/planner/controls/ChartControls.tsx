import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Redo from 'lucide-react-native/icons/redo-2';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { ChartRose } from '../../../chart/ChartRose';
import type { Rect } from '../../../domain/geo';
import { useUndoAvailability } from '../../../store/hooks';
import type { Anchor } from '../../../ui/Touchable';
import type { ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import type { ControlLayout } from '../layout/controlLayout';
import { usePlannerState, type SearchPurpose } from '../state/plannerState';
import { CameraControls } from './CameraControls';
import { createFrameStyle, FloatingSurface } from './FloatingSurface';
import { PlannerLegend } from './PlannerLegend';
import { ToolbarButton } from './ToolbarButton';

type ToolbarProps = { frame: Rect; isLabelShown: boolean };

function NavigationToolbar({ frame, isLabelShown }: ToolbarProps) {
  return (
    <FloatingSurface style={createFrameStyle(frame)}>
      <ToolbarButton
        icon={Sailboat}
        label="Voyages"
        isLabelShown={isLabelShown}
        onPress={() => router.navigate('/voyages')}
      />
      <ToolbarButton
        icon={BookOpen}
        label="Itineraries"
        isLabelShown={isLabelShown}
        onPress={() => router.navigate('/itineraries')}
      />
      <ToolbarButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
    </FloatingSurface>
  );
}

function SearchToolbar({ frame, isLabelShown }: ToolbarProps) {
  const { startActivity } = useCommands();
  const state = usePlannerState();

  function openSearch(anchor: Anchor) {
    const activity = state.activity.getValue();
    const purpose: SearchPurpose =
      activity?.kind === 'moveWaypoint' ? { kind: 'move', waypointId: activity.waypointId } : { kind: 'add' };
    startActivity({ kind: 'search', purpose, anchor });
  }

  return (
    <FloatingSurface style={createFrameStyle(frame)}>
      <ToolbarButton
        icon={Search}
        label="Search places"
        isLabelShown={isLabelShown}
        color={isLabelShown ? 'textSecondary' : 'textPrimary'}
        onPress={openSearch}
      />
    </FloatingSurface>
  );
}

function HistoryToolbar({ frame }: { frame: Rect }) {
  const { editor, undoEdit, redoEdit } = useCommands();
  const { canUndo, canRedo } = useUndoAvailability(editor.getVoyage().id);
  return (
    <FloatingSurface style={createFrameStyle(frame)}>
      <ToolbarButton icon={Undo} label="Undo last edit" isDisabled={!canUndo} onPress={undoEdit} />
      <ToolbarButton icon={Redo} label="Redo edit" isDisabled={!canRedo} onPress={redoEdit} />
    </FloatingSurface>
  );
}

export function ChartControls({ source, controlLayout }: { source: ChartSource; controlLayout: ControlLayout }) {
  const { arrangement, frames } = controlLayout;
  return (
    <>
      {frames.rose && source.shownLayer === 'chart' && (
        <View style={[createFrameStyle(frames.rose), styles.rose]}>
          <ChartRose />
        </View>
      )}
      <NavigationToolbar frame={frames.navigation} isLabelShown={arrangement !== 'phone'} />
      <SearchToolbar frame={frames.search} isLabelShown={arrangement === 'tabletLandscape'} />
      <HistoryToolbar frame={frames.history} />
      <CameraControls frame={frames.camera} isCompact={arrangement === 'phone'} />
      <PlannerLegend frame={frames.legend} source={source} />
    </>
  );
}

const styles = StyleSheet.create({ rose: { alignItems: 'center', pointerEvents: 'none' } });
