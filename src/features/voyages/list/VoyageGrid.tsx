import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Voyage } from '../../../domain/voyage';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { useLayout } from '../../../ui/useLayout';
import { useGridLayout } from './useGridLayout';
import { VoyageCard, type VoyageCardActions } from './VoyageCard';

/** A card that a fling carries past in less than `minimumViewTime` milliseconds draws no thumbnail. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 0, minimumViewTime: 60 };
/** The visible screen of cards, one above and one below. */
const MOUNTED_SCREEN_COUNT = 3;

type VoyageGridProps = VoyageCardActions & { voyages: Voyage[]; header: ReactElement };

export function VoyageGrid({ voyages, header, ...cardActions }: VoyageGridProps) {
  const { columnCount, cardWidth, chartHeight, gap, visibleRowCount } = useGridLayout();
  const { screenMargin } = useLayout();
  const { isMotionReduced } = useDisplaySettings();
  const safeArea = useSafeAreaInsets();
  const listRef = useRef<FlatList<Voyage>>(null);
  const [onScreenIds, setOnScreenIds] = useState<string[]>([]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Voyage>[] }) =>
      setOnScreenIds(viewableItems.map(({ item }) => item.id)),
    [],
  );

  // A renamed or duplicated voyage moves to the top, so the list follows it there.
  const latestVoyageId = voyages[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [latestVoyageId, isMotionReduced]);

  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      ref={listRef}
      testID="voyage-grid"
      data={voyages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <VoyageCard
          voyage={item}
          width={cardWidth}
          chartHeight={chartHeight}
          isOnScreen={onScreenIds.includes(item.id)}
          {...cardActions}
        />
      )}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 && { gap }}
      contentContainerStyle={{ gap, paddingHorizontal: screenMargin, paddingBottom: safeArea.bottom + gap }}
      ListHeaderComponent={header}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      windowSize={MOUNTED_SCREEN_COUNT}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}
