import { type } from 'arktype';
import { sumBy } from '../domain/collections';
import { coordinateSchema, latitudeSchema, longitudeSchema } from '../domain/geo/coordinateSchema';
import {
  captionSchema,
  MAX_DAY_COUNT,
  MAX_SPEED_KNOTS,
  MAX_WAYPOINT_COUNT,
  MIN_SPEED_KNOTS,
  noteSchema,
  voyageNameSchema,
  waypointNameSchema,
} from '../domain/voyage';

// These schemas define storage format 1. A change that rejects a stored record needs a new format and a migration.

const isParsableDate = (text: string) => !Number.isNaN(Date.parse(text));
const timestampSchema = type(/^\d{4}-\d\d-\d\dT/).narrow(isParsableDate);
const calendarDateSchema = type(/^\d{4}-\d\d-\d\d$/).narrow(
  (text) => isParsableDate(text) && new Date(text).toISOString().startsWith(text),
);

const waypointSchema = type({
  id: 'string',
  lat: latitudeSchema,
  lon: longitudeSchema,
  name: waypointNameSchema.or('null'),
  stopDurationMinutes: '0 <= number.integer <= 1440',
  detour: type({ from: coordinateSchema, to: coordinateSchema, points: coordinateSchema.array() }).or('null'),
});

const daySchema = type({
  id: 'string',
  note: noteSchema,
  departureMinuteOfDay: '0 <= number.integer < 1440',
  waypoints: waypointSchema.array(),
});

export const voyageSchema = type({
  id: 'string',
  name: voyageNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  speedKnots: type.number.atLeast(MIN_SPEED_KNOTS).atMost(MAX_SPEED_KNOTS),
  startDate: calendarDateSchema.or('null'),
  days: daySchema
    .array()
    .atLeastLength(1)
    .atMostLength(MAX_DAY_COUNT)
    .narrow(
      (days, context) =>
        sumBy(days, (day) => day.waypoints.length) <= MAX_WAYPOINT_COUNT ||
        context.mustBe(`at most ${MAX_WAYPOINT_COUNT} waypoints in total`),
    ),
});

export const viewStateSchema = type({
  voyageId: 'string',
  selectedDayId: 'string | null',
  lastCameraLat: latitudeSchema.or('null'),
  lastCameraLon: longitudeSchema.or('null'),
  lastCameraZoom: '0 <= number <= 30 | null',
});

export const shareDraftSchema = type({
  voyageId: 'string',
  /** "voyage", or the ID of a day. That day may have been deleted since. */
  scope: 'string',
  themeId: 'string',
  illustrationId: 'string',
  caption: captionSchema,
  size: "'post' | 'story'",
});

export const settingsSchema = type({
  unit: "'nautical' | 'statute'",
  defaultSpeedKnots: type.number.atLeast(MIN_SPEED_KNOTS).atMost(MAX_SPEED_KNOTS),
  appearance: "'system' | 'light' | 'dark'",
  chartLayer: "'map' | 'satellite' | 'chart' | 'downloaded'",
  activeVoyageId: 'string | null',
  lastLaunchRegion: 'string | null',
  hasAcceptedDisclaimer: 'boolean',
});

export type VoyageViewState = typeof viewStateSchema.infer;
export type ShareDraft = typeof shareDraftSchema.infer;
export type Settings = typeof settingsSchema.infer;
