"""Clips land to a bounding box and encodes it as a sheet: {"bbox": [west, south, east, north], "rings": [...]}."""
import polyline
import shapely


def list_polygons(geometry):
    """Return the polygons in geometry, without the lines and points that clipping and repair leave behind."""
    # A geometry collection can hold multipolygons, so parts nest two levels deep.
    parts = shapely.get_parts(shapely.get_parts(geometry))
    return [part for part in parts if part.geom_type == "Polygon" and not part.is_empty]


def clip_land(land_index, bbox):
    """Return the parts of the polygons in land_index that lie inside bbox."""
    candidates = land_index.geometries[land_index.query(shapely.box(*bbox))]
    return list_polygons(shapely.make_valid(shapely.clip_by_rect(candidates, *bbox)))


def merge_land(polygons, precision):
    """Return valid, non-overlapping polygons without holes, with coordinates rounded to precision decimal digits."""
    grid_size = 10**-precision
    # union_all returns a single input polygon without rounding it.
    rounded_polygons = list_polygons(shapely.set_precision(shapely.union_all(polygons, grid_size=grid_size), grid_size))
    return list_polygons(shapely.union_all([shapely.Polygon(polygon.exterior) for polygon in rounded_polygons]))


def encode_sheet(polygons, bbox, precision):
    """Return the sheet whose rings are the closed, counterclockwise outlines of polygons as encoded polylines."""
    outlines = [shapely.orient_polygons(polygon).exterior for polygon in polygons]
    rings = [polyline.encode(list(outline.coords), precision, geojson=True) for outline in outlines]
    return {"bbox": bbox, "rings": rings}
