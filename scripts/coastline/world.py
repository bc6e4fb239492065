"""Builds the simplified world as a grid of sheets, at three levels of detail."""
from collections import defaultdict
from dataclasses import dataclass

import numpy
import shapely
from shapely.affinity import translate

from sheets import clip_land, encode_sheet, list_polygons, merge_land

SQUARE_KILOMETERS_PER_SQUARE_DEGREE = 111.195**2
ANTIMERIDIAN_OVERLAP_DEGREES = 5
# Polar islands hold many vertices and see few yachts, so they are simplified further to keep the app small.
POLAR_CIRCLE_DEGREES = 66.56
POLAR_TOLERANCE_FACTOR = 3


@dataclass(frozen=True)
class DetailLevel:
    """src/catalog/coastline/worldCoastline.ts declares the same precision for each level."""

    name: str
    tolerance_degrees: float
    min_area_km2: float
    precision: int
    cell_degrees: int
    # Each file holds the cells of one of band_count equal bands of longitude.
    band_count: int


DETAIL_LEVELS = [
    DetailLevel("overview", tolerance_degrees=0.08, min_area_km2=100, precision=2, cell_degrees=45, band_count=1),
    DetailLevel("coarse", tolerance_degrees=0.016, min_area_km2=4, precision=2, cell_degrees=15, band_count=4),
    DetailLevel("fine", tolerance_degrees=0.0033, min_area_km2=0.2, precision=3, cell_degrees=3, band_count=12),
]


def extend_across_antimeridian(polygons):
    """Continue land beyond ±180°. Simplification would otherwise tilt the cut in the source into a false coast."""
    bounds = shapely.bounds(polygons)
    is_cut = (bounds[:, 0] == -180) | (bounds[:, 2] == 180)
    copies = [translate(polygon, xoff=offset) for polygon in polygons[is_cut] for offset in (-360, 0, 360)]
    max_longitude = 180 + ANTIMERIDIAN_OVERLAP_DEGREES
    parts = clip_land(shapely.STRtree(copies), [-max_longitude, -90, max_longitude, 90])
    return numpy.array([*polygons[~is_cut], *list_polygons(shapely.union_all(parts))])


def simplify_land(polygons, level):
    latitudes = shapely.get_y(shapely.centroid(polygons))
    areas_km2 = shapely.area(polygons) * numpy.cos(numpy.radians(latitudes)) * SQUARE_KILOMETERS_PER_SQUARE_DEGREE
    factors = numpy.where(numpy.abs(latitudes) > POLAR_CIRCLE_DEGREES, POLAR_TOLERANCE_FACTOR, 1)
    is_kept = areas_km2 >= level.min_area_km2 * factors**2
    return shapely.simplify(polygons[is_kept], level.tolerance_degrees * factors[is_kept])


def build_world_bands(polygons, level):
    """Return the sheets of the cells that hold land, by band index from the west.

    Simplification precedes clipping, so that the coasts of adjacent cells meet.
    """
    land_index = shapely.STRtree(simplify_land(polygons, level))
    sheets_by_band_index = defaultdict(list)
    for west in range(-180, 180, level.cell_degrees):
        band_index = (west + 180) * level.band_count // 360
        for south in range(-90, 90, level.cell_degrees):
            bbox = [west, south, west + level.cell_degrees, south + level.cell_degrees]
            cell_polygons = merge_land(clip_land(land_index, bbox), level.precision)
            if cell_polygons:
                sheets_by_band_index[band_index].append(encode_sheet(cell_polygons, bbox, level.precision))
    return sheets_by_band_index
