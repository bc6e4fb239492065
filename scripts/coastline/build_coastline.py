"""Writes data/coastline from the OpenStreetMap land polygons in roaring-landmask. See docs/coastline.md."""
import json
from pathlib import Path

import shapely
from roaring_landmask import LandmaskProvider, Shapes

from regions import build_region_sheet
from world import DETAIL_LEVELS, build_world_bands, extend_across_antimeridian

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data"
OUTPUT_DIRECTORY = DATA_DIRECTORY / "coastline"


def read_json(path):
    return json.loads(path.read_text(encoding="utf-8"))


def write_json(path, content):
    path.parent.mkdir(parents=True, exist_ok=True)
    byte_count = path.write_text(json.dumps(content, separators=(",", ":")) + "\n", encoding="ascii")
    print(f"{path.relative_to(DATA_DIRECTORY)}: {byte_count / 1000:.0f} kB", flush=True)


def write_regions(polygons):
    land_index = shapely.STRtree(polygons)
    barriers = read_json(DATA_DIRECTORY / "barriers.json")
    for region in read_json(DATA_DIRECTORY / "regions.json"):
        write_json(OUTPUT_DIRECTORY / f"{region['id']}.json", build_region_sheet(land_index, region, barriers))


def write_world(polygons):
    extended_polygons = extend_across_antimeridian(polygons)
    for level in DETAIL_LEVELS:
        for band_index, sheets in build_world_bands(extended_polygons, level).items():
            write_json(OUTPUT_DIRECTORY / "world" / f"{level.name}-{band_index}.json", sheets)


def main():
    polygons = shapely.get_parts(shapely.from_wkb(Shapes.wkb(LandmaskProvider.Osm)))
    write_regions(polygons)
    write_world(polygons)


if __name__ == "__main__":
    main()
