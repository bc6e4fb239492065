import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { prepareSearch, type Region } from '../../../catalog';
import type { Rect } from '../../../domain/geo';
import { hasWaypoint } from '../../../domain/voyage';
import { useScreenReader } from '../../../ui/screenReader';
import { Sheet } from '../../../ui/sheet/Sheet';
import { spacing } from '../../../ui/theme';
import type { Anchor } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { useStableCallback } from '../../../ui/useStableCallback';
import { useCommands } from '../editing/CommandsProvider';
import { usePlannerState, type SearchPurpose } from '../state/plannerState';
import { usePlanValue } from '../state/usePlan';
import { runSearch, type Destination } from './runSearch';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchTarget } from './SearchTarget';

/** Finds a place or reads a typed position, to show it on the chart or to add, insert or move a waypoint there. */
export function SearchSheet({ purpose, anchor }: { purpose: SearchPurpose; anchor: Anchor }) {
  const commands = useCommands();
  const { detent, plan } = usePlannerState();
  const { announceText } = useScreenReader();
  const { cameraController, endActivity } = commands;
  const selectedDayId = usePlanValue(({ selectedDay }) => selectedDay.day.id);
  const { isWide } = useLayout();
  const [sheetFrame, setSheetFrame] = useState<Rect>();
  const [query, setQuery] = useState('');
  const [submittedQuery, setSubmittedQuery] = useState<string | null>(null);
  const outcome = runSearch(query, cameraController.getVisibleCenter(), query === submittedQuery);

  useEffect(() => prepareSearch(), []);

  function uncoverChart() {
    if (detent.getValue() === 'full') detent.setValue('half');
    endActivity();
  }

  // The sheet stays open after an addition, so that a whole week can be entered in one go.
  function addDestination({ coordinate, name, title }: Destination) {
    if (!commands.addWaypoint(coordinate, name)) return;
    cameraController.fitDay(selectedDayId, isWide ? sheetFrame : undefined);
    announceText(`Added ${title}`);
    setQuery('');
  }

  const applyDestination = useStableCallback((destination: Destination) => {
    if (purpose.kind === 'add') return addDestination(destination);
    const { coordinate, name } = destination;
    if (purpose.kind === 'move') commands.moveWaypoint(purpose.waypointId, coordinate, name);
    else if (!commands.insertWaypoint(purpose.waypointId, coordinate, name)) return;
    const editedDay = plan.getValue().voyage.days.find((day) => hasWaypoint(day, purpose.waypointId));
    if (editedDay) commands.selectDay(editedDay.id);
    endActivity();
  });

  const showDestination = useStableCallback(({ coordinate }: Destination) => {
    cameraController.showPlace(coordinate);
    uncoverChart();
  });

  const showRegion = useStableCallback((region: Region) => {
    cameraController.showRegion(region);
    uncoverChart();
  });

  function submitQuery() {
    setSubmittedQuery(query);
    if (outcome.kind === 'position') applyDestination(outcome.destination);
  }

  return (
    <Sheet anchor={anchor} isTall onFrameChange={setSheetFrame} onDismiss={endActivity}>
      <SearchField query={query} onChangeQuery={setQuery} onSubmit={submitQuery} onClose={endActivity} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SearchTarget purpose={purpose} />
        <SearchResults
          query={query}
          outcome={outcome}
          purposeKind={purpose.kind}
          onApply={applyDestination}
          onShow={showDestination}
          onShowRegion={showRegion}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
