import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useSetting } from '../../store/hooks';
import { ChartArea } from './chart/ChartArea';
import { CommandsProvider } from './editing/CommandsProvider';
import { PlannerMessages } from './notices/PlannerMessages';
import { WarningAnnouncer } from './notices/WarningAnnouncer';
import { VoyagePanel } from './panel/VoyagePanel';
import { ActivityOverlay } from './sheets/ActivityOverlay';
import { ExportProvider } from './state/ExportProvider';
import { createPlannerState, PlannerStateContext } from './state/plannerState';

function Planner() {
  const store = useAppStore();
  const [state] = useState(() => createPlannerState(store));
  return (
    <PlannerStateContext value={state}>
      <CommandsProvider>
        <ExportProvider>
          <View style={styles.screen}>
            <ChartArea>
              <VoyagePanel />
            </ChartArea>
            <ActivityOverlay />
            <PlannerMessages />
            <WarningAnnouncer />
          </View>
        </ExportProvider>
      </CommandsProvider>
    </PlannerStateContext>
  );
}

/** Each voyage gets a planner of its own, so that no unsaved state carries over and the camera flies to it. */
export function PlannerScreen() {
  return <Planner key={useSetting('activeVoyageId')} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
