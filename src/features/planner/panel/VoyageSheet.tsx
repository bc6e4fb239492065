import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { GRABBER_HEIGHT } from '../../../ui/sheet/Grabber';
import { addHairline, createStyles, radii, shadows, spacing } from '../../../ui/theme';
import { useObservable, useSelector } from '../../../ui/useObservable';
import { shouldLowerSheet, usePlannerLayout } from '../layout/usePlannerLayout';
import { DETENTS, usePlannerState } from '../state/plannerState';
import { useHasWaypoints } from '../state/usePlan';
import { CollapsedSheetContent } from './CollapsedSheetContent';
import { DayList } from './DayList';
import { SheetHandle } from './SheetHandle';
import { SpeedBar } from './SpeedBar';

// A drag moves the sheet only once it is clearly vertical, which leaves sideways drags to the slider and the rows.
const ACTIVE_OFFSET_Y: [number, number] = [-14, 14];
const FAIL_OFFSET_X: [number, number] = [-10, 10];
// Turning enableContentPanningGesture off would remount the content.
const UNREACHABLE_OFFSET_Y: [number, number] = [-10_000, 10_000];

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** The day list stays mounted while the sheet is lowered, so that it keeps its scroll offset and can take the focus back. */
function SheetContent({ isLowered }: { isLowered: boolean }) {
  const styles = useStyles();
  const { detentHeights } = usePlannerLayout();
  const detent = useObservable(usePlannerState().detent);
  const hasWaypoints = useHasWaypoints();
  const safeArea = useSafeAreaInsets();
  const listStyle = {
    height: detentHeights[detent] - GRABBER_HEIGHT,
    paddingBottom: Math.max(safeArea.bottom - spacing.sm, 0),
  };
  return (
    <>
      {(isLowered || detent === 'collapsed') && <CollapsedSheetContent />}
      {detent !== 'collapsed' && (
        <View aria-hidden={isLowered} style={[listStyle, isLowered && styles.hidden]}>
          <DayList key={detent} isSelectedDayOnly={detent === 'half' && hasWaypoints} />
          {(hasWaypoints || detent === 'full') && <SpeedBar />}
        </View>
      )}
    </>
  );
}

export function VoyageSheet() {
  const state = usePlannerState();
  const { detent, detentHeights } = usePlannerLayout();
  const isLowered = useSelector(state.activity, shouldLowerSheet);
  const { isMotionReduced } = useDisplaySettings();
  const { collapsed, half, full } = detentHeights;
  const snapPoints = useMemo(() => [collapsed, half, full], [collapsed, half, full]);
  const sheetRef = useRef<BottomSheet>(null);
  const detentIndex = DETENTS.indexOf(detent);
  // BottomSheet writes a changed `index` prop to a shared value during render, so later moves are commands.
  const [initialIndex] = useState(detentIndex);
  useEffect(() => sheetRef.current?.snapToIndex(detentIndex), [detentIndex]);

  function recordDetent(index: number) {
    const newDetent = DETENTS[index];
    // A lowered sheet returns to the user's detent when the activity ends.
    if (newDetent && !shouldLowerSheet(state.activity.getValue())) state.detent.setValue(newDetent);
  }

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      enableHandlePanningGesture={!isLowered}
      overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
      activeOffsetY={isLowered ? UNREACHABLE_OFFSET_Y : ACTIVE_OFFSET_Y}
      failOffsetX={FAIL_OFFSET_X}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={(_fromIndex, toIndex) => recordDetent(toIndex)}
      onChange={recordDetent}
    >
      <SheetContent isLowered={isLowered} />
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  hidden: { opacity: 0, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
}));
