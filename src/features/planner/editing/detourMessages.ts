import type { DetourFailure } from '../../../domain/voyage';

export const DETOUR_FAILURE_MESSAGES: Record<DetourFailure, string> = {
  endpointInland: 'A waypoint is too far inland to route from',
  notFound: 'No way around the land was found',
  outsideRegions: 'Routing around land works only inside the 16 cruising grounds',
};

export const DETOUR_CAVEAT = 'Estimated around land. Reefs and depths not checked.';
