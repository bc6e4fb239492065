import { formatCount } from '../../../domain/format';
import type { ImportPlan, InvalidPoint } from '../../../domain/gpx';
import {
  MAX_DAY_COUNT,
  MAX_VOYAGE_NAME_LENGTH,
  MAX_WAYPOINT_COUNT,
  MAX_WAYPOINT_NAME_LENGTH,
  truncateToCodePoints,
} from '../../../domain/voyage';
import type { NoticeText } from '../Notice';
import { MAX_FILE_SIZE_MB, type ImportFailure } from './useGpxFile';

const MAX_QUOTE_LENGTH = 40;

const FAILURE_TEXTS = {
  missing: { title: "That file couldn't be found", detail: 'It may have been moved or deleted. Choose it again.' },
  tooLarge: {
    title: `That file is larger than ${MAX_FILE_SIZE_MB} MB`,
    detail: 'Export only the routes you need, without long tracks, and try again.',
  },
  notText: {
    title: "That file couldn't be read as text",
    detail: 'Choose a .gpx file. If this is one, export it again with UTF-8 encoding.',
  },
  notGpx: { title: "That isn't a GPX file", detail: 'In your plotter or navigation app, export the route as GPX.' },
  truncated: {
    title: 'That GPX file is incomplete',
    detail: 'It was cut off before its end. Export or download it again.',
  },
  malformed: { title: 'That GPX file is damaged', detail: "Its contents aren't valid XML. Export it again." },
  noPoints: { title: 'That file has no GPX route', detail: 'It holds no route points, track points or waypoints.' },
};

function quoteText(text: string): string {
  return `“${truncateToCodePoints(text, MAX_QUOTE_LENGTH)}”`;
}

function describeInvalidPoint({ routeName, pointNumber, latText, lonText }: InvalidPoint): NoticeText {
  const point = routeName === null ? `Point ${pointNumber}` : `Point ${pointNumber} of ${quoteText(routeName)}`;
  const latitude = latText === '' ? 'no latitude' : `latitude ${quoteText(latText)}`;
  const longitude = lonText === '' ? 'no longitude' : `longitude ${quoteText(lonText)}`;
  return {
    title: 'That file has an invalid coordinate',
    detail: `${point} has ${latitude} and ${longitude}. GPX needs decimal degrees such as 43.5, within ±90 and ±180.`,
  };
}

export function describeFailure(failure: ImportFailure): NoticeText {
  return failure.status === 'invalidCoordinate' ? describeInvalidPoint(failure) : FAILURE_TEXTS[failure.status];
}

function describeSimplification(simplification: NonNullable<ImportPlan['simplification']>): NoticeText {
  const { pointCount, droppedNameCount } = simplification;
  const namedPoints =
    droppedNameCount === 0
      ? 'Named points are kept.'
      : `That leaves out ${formatCount(droppedNameCount, 'named point')}.`;
  return {
    title: `${pointCount} points simplified to ${MAX_WAYPOINT_COUNT}`,
    detail: `A voyage holds up to ${MAX_WAYPOINT_COUNT} waypoints. ${namedPoints}`,
  };
}

/** Lists every way in which the new voyage will differ from the file, the most important first. */
export function listImportNotices(plan: ImportPlan, fileRouteCount: number): NoticeText[] {
  const { days, simplification, disconnectedRouteCount, shortenedNameCount } = plan;
  const notices: NoticeText[] = [];
  if (days.length === MAX_DAY_COUNT && fileRouteCount > MAX_DAY_COUNT) {
    notices.push({
      title: `${formatCount(fileRouteCount - MAX_DAY_COUNT, 'route')} left out`,
      detail: `A voyage holds up to ${MAX_DAY_COUNT} days. Import the file again for the others.`,
    });
  }
  if (simplification) notices.push(describeSimplification(simplification));
  if (disconnectedRouteCount > 0) {
    notices.push({
      title: `${formatCount(disconnectedRouteCount, 'leg')} added between routes`,
      detail: 'Each day starts where the day before ended.',
    });
  }
  if (shortenedNameCount > 0) {
    notices.push({
      title: `${formatCount(shortenedNameCount, 'long name')} shortened`,
      detail: `A waypoint's name holds ${MAX_WAYPOINT_NAME_LENGTH} characters and a voyage's ${MAX_VOYAGE_NAME_LENGTH}.`,
    });
  }
  return notices;
}
