/** An XYZ map tile. */
export type TileId = { z: number; x: number; y: number };

/** An encoded image. `tileId` is the requested tile, or its nearest stored ancestor. */
export type RasterTile = { tileId: TileId; bytes: Uint8Array };

/** Resolves to `null` when neither the tile nor an ancestor is stored. */
export type RasterTileLoader = (tileId: TileId) => Promise<RasterTile | null>;
