import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { checkLegForLand, findDetour } from '../../../catalog';
import { formatCount } from '../../../domain/format';
import { buildRoute, setDetour, type DetourFailure, type Leg, type Voyage } from '../../../domain/voyage';
import type { EditorDependencies, VoyageEditor } from './createVoyageEditor';
import { DETOUR_CAVEAT, DETOUR_FAILURE_MESSAGES } from './detourMessages';
import { runRouting } from './runRouting';

function addDetours(voyage: Voyage, legs: Leg[]): { voyage: Voyage; failures: DetourFailure[] } {
  const failures: DetourFailure[] = [];
  let routedVoyage = voyage;
  for (const { from, to } of legs) {
    const result = findDetour(from.waypoint, to.waypoint);
    if (result.status === 'found') routedVoyage = setDetour(routedVoyage, to.waypoint.id, result.detour);
    else failures.push(result.status);
  }
  return { voyage: routedVoyage, failures };
}

export function createDetourCommands(editor: VoyageEditor, { state, showToast, playHaptic }: EditorDependencies) {
  const listLegs = () => buildRoute(editor.getVoyage().days).legs;

  function reportFailure(failure: DetourFailure): void {
    playHaptic('warning');
    showToast({ icon: TriangleAlert, text: DETOUR_FAILURE_MESSAGES[failure] });
  }

  function applyDetours(legs: Leg[]): void {
    const { voyage, failures } = addDetours(editor.getVoyage(), legs);
    const [failure] = failures;
    if (failure && failures.length === legs.length) return reportFailure(failure);
    const failureNote = failure ? ` ${formatCount(failures.length, 'leg')} couldn't be routed.` : '';
    editor.applyEdit(() => voyage, { icon: Route, text: DETOUR_CAVEAT + failureNote });
    playHaptic('success');
  }

  function routeLegs(legs: Leg[]): void {
    runRouting(
      state,
      legs.map(({ from, to }) => [from.waypoint, to.waypoint]),
      () => applyDetours(legs),
    );
  }

  return {
    routeLeg(arrivalWaypointId: string) {
      routeLegs(listLegs().filter(({ to }) => to.waypoint.id === arrivalWaypointId));
    },
    routeAllLegs() {
      const legs = listLegs();
      const crossingLegs = legs.filter((leg) => checkLegForLand(leg).status === 'crossesLand');
      if (crossingLegs.length > 0) routeLegs(crossingLegs);
      else if (legs.some((leg) => checkLegForLand(leg).status === 'outsideRegions')) reportFailure('outsideRegions');
      else showToast({ icon: Info, text: 'No legs to route around land. Reefs and depths not checked.' });
    },
    straightenLeg(arrivalWaypointId: string) {
      editor.applyEdit((voyage) => setDetour(voyage, arrivalWaypointId, null));
    },
  };
}
