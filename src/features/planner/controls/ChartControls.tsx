import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Redo from 'lucide-react-native/icons/redo-2';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { Rect } from '../../../domain/geo';
import { CHART_THEMES } from '../../../render/chartThemes';
import { useUndoAvailability } from '../../../store/hooks';
import { CompassRose } from '../../../ui/compassRose/CompassRose';
import { useTheme } from '../../../ui/theme';
import type { Anchor } from '../../../ui/Touchable';
import type { ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import type { ControlLayout } from '../layout/controlLayout';
import { usePlannerState, type SearchPurpose } from '../state/plannerState';
import { CameraControls } from './CameraControls';
import { ChartLegend } from './ChartLegend';
import { createFrameStyle, FloatingSurface } from './FloatingSurface';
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
  const { editor } = useCommands();
  const { canUndo, canRedo } = useUndoAvailability(editor.getVoyage().id);
  return (
    <FloatingSurface style={createFrameStyle(frame)}>
      <ToolbarButton icon={Undo} label="Undo last edit" isDisabled={!canUndo} onPress={editor.undoEdit} />
      <ToolbarButton icon={Redo} label="Redo edit" isDisabled={!canRedo} onPress={editor.redoEdit} />
    </FloatingSurface>
  );
}

function ChartRose({ frame }: { frame: Rect }) {
  const { scheme } = useTheme();
  return (
    <View
      style={[
        createFrameStyle(frame),
        { alignItems: 'center', opacity: scheme === 'dark' ? 0.8 : 0.58, pointerEvents: 'none' },
      ]}
    >
      <CompassRose radius={28} color={CHART_THEMES[scheme].waterLabel} />
    </View>
  );
}

export function ChartControls({ source, controlLayout }: { source: ChartSource; controlLayout: ControlLayout }) {
  const { arrangement, frames } = controlLayout;
  return (
    <>
      {frames.rose && source.shownLayer === 'chart' && <ChartRose frame={frames.rose} />}
      <NavigationToolbar frame={frames.navigation} isLabelShown={arrangement !== 'phone'} />
      <SearchToolbar frame={frames.search} isLabelShown={arrangement === 'tabletLandscape'} />
      <HistoryToolbar frame={frames.history} />
      <CameraControls frame={frames.camera} isCompact={arrangement === 'phone'} />
      <ChartLegend frame={frames.legend} source={source} />
    </>
  );
}
