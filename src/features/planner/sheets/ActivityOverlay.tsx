import { findStop, renameVoyage, setDayNote } from '../../../domain/voyage';
import { RenameVoyageSheet } from '../../../ui/sheet/RenameVoyageSheet';
import { TextEntrySheet } from '../../../ui/sheet/TextEntrySheet';
import { NOTE_RULE } from '../../../ui/textRules';
import { useObservable } from '../../../ui/useObservable';
import { LegCallout } from '../chart/LegCallout';
import { useCommands } from '../editing/CommandsProvider';
import { SearchSheet } from '../search/SearchSheet';
import { usePlannerState } from '../state/plannerState';
import { usePlan } from '../state/usePlan';
import { DepartureSheet } from './DepartureSheet';
import { StartDateSheet } from './StartDateSheet';
import { WaypointSheet } from './WaypointSheet';

/** The sheet or callout of the open activity. */
export function ActivityOverlay() {
  const activity = useObservable(usePlannerState().activity);
  const { editor, endActivity } = useCommands();
  const plan = usePlan();
  const { day, dayNumber } = plan.selectedDay;

  switch (activity?.kind) {
    case 'renameVoyage':
      return (
        <RenameVoyageSheet
          name={plan.voyage.name}
          anchor={activity.anchor}
          onSave={(name) => editor.applyEdit((voyage) => renameVoyage(voyage, name))}
          onClose={endActivity}
        />
      );
    case 'editNote':
      return (
        <TextEntrySheet
          title={`Day ${dayNumber} note`}
          fieldLabel="Note"
          initialText={day.note}
          rule={NOTE_RULE}
          isMultiline
          anchor={activity.anchor}
          onSave={(note) => editor.applyEdit((voyage) => setDayNote(voyage, day.id, note))}
          onClose={endActivity}
        />
      );
    case 'editStartDate':
      return <StartDateSheet anchor={activity.anchor} />;
    case 'editDeparture':
      return <DepartureSheet anchor={activity.anchor} />;
    case 'search':
      return <SearchSheet purpose={activity.purpose} anchor={activity.anchor} />;
    case 'editWaypoint': {
      const stop = findStop(plan.route, activity.waypointId);
      return stop && <WaypointSheet key={activity.waypointId} stop={stop} anchor={activity.anchor} />;
    }
    case 'editLeg': {
      const leg = plan.route.legs.find(({ to }) => to.waypoint.id === activity.arrivalWaypointId);
      return leg && <LegCallout leg={leg} coordinate={activity.coordinate} />;
    }
    default:
      return null;
  }
}
