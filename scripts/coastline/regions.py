"""Builds the unsimplified sheet of a region, which the land check and the router depend on."""
import shapely

from sheets import clip_land, encode_sheet, merge_land

# src/catalog/coastline/regionCoastline.ts declares the same two values.
MARGIN_DEGREES = 0.25
PRECISION = 5

METERS_PER_DEGREE = 111_195
MAX_ROCK_AREA_SQUARE_DEGREES = 2_500 / METERS_PER_DEGREE**2
INSHORE_DISTANCE_DEGREES = 60 / METERS_PER_DEGREE
BARRIER_HALF_WIDTH_DEGREES = 1e-4


def is_rock(polygon):
    return polygon.area < MAX_ROCK_AREA_SQUARE_DEGREES


def remove_inshore_rocks(polygons):
    """Rocks beside larger land add vertices but change no route. Isolated rocks are kept."""
    larger_land_index = shapely.STRtree([polygon for polygon in polygons if not is_rock(polygon)])

    def is_inshore(polygon):
        return larger_land_index.query(polygon, predicate="dwithin", distance=INSHORE_DISTANCE_DEGREES).size > 0

    return [polygon for polygon in polygons if not (is_rock(polygon) and is_inshore(polygon))]


def build_barrier_polygons(barriers, region_id):
    """Return each low bridge of the region as a strip of land, so that no route passes under it."""
    lines = [shapely.LineString(barrier["line"]) for barrier in barriers if barrier["regionId"] == region_id]
    return [line.buffer(BARRIER_HALF_WIDTH_DEGREES, cap_style="flat") for line in lines]


def add_margin(bbox):
    west, south, east, north = bbox
    edges = (west - MARGIN_DEGREES, south - MARGIN_DEGREES, east + MARGIN_DEGREES, north + MARGIN_DEGREES)
    return [round(edge, PRECISION) for edge in edges]


def build_region_sheet(land_index, region, barriers):
    bbox = add_margin(region["bbox"])
    polygons = merge_land(clip_land(land_index, bbox) + build_barrier_polygons(barriers, region["id"]), PRECISION)
    return encode_sheet(remove_inshore_rocks(polygons), bbox, PRECISION)
