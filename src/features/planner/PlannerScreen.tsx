import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { ChartArea } from './chart/ChartArea';
import { CommandsProvider } from './editing/CommandsProvider';
import { PlannerMessages } from './notices/PlannerMessages';
import { WarningAnnouncer } from './notices/WarningAnnouncer';
import { VoyagePanel } from './panel/VoyagePanel';
import { ActivityOverlay } from './sheets/ActivityOverlay';
import { ExportProvider } from './state/ExportProvider';
import { createPlannerState, PlannerStateContext } from './state/plannerState';
import { PlanProvider } from './state/PlanProvider';

function Planner() {
  const [state] = useState(createPlannerState);
  return (
    <PlannerStateContext value={state}>
      <CommandsProvider>
        <ExportProvider>
          <PlanProvider>
            <View style={styles.screen}>
              <ChartArea>
                <VoyagePanel />
              </ChartArea>
              <ActivityOverlay />
              <PlannerMessages />
              <WarningAnnouncer />
            </View>
          </PlanProvider>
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
