import type { PackServices, TileHost } from '../src/packs/PackServices';
import { createBrowserPackFiles } from './browserPackFiles';
import { drawPreviewTile } from './drawPreviewTile';

/** Answers each request in the page after `latencyMs`, and fails as the network does while the browser is offline. */
function createPreviewTileHost(latencyMs: number): TileHost {
  return {
    urlTemplate: `${location.origin}/tile?z={z}&x={x}&y={y}`,
    attribution: 'Preview tiles',
    async fetch(input) {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (!navigator.onLine) throw new TypeError('Failed to fetch');
      const { searchParams } = new URL(new Request(input).url);
      const getNumber = (name: string) => Number(searchParams.get(name));
      return new Response(await drawPreviewTile({ z: getNumber('z'), x: getNumber('x'), y: getNumber('y') }));
    },
  };
}

/** Reads the URL parameters `tileHost=none`, `disk=full` and `tileLatencyMs=<number>`. */
export function createPreviewPackServices(): PackServices {
  const parameters = new URLSearchParams(location.search);
  const latencyMs = Number(parameters.get('tileLatencyMs'));
  return {
    tileHost: parameters.get('tileHost') === 'none' ? null : createPreviewTileHost(latencyMs),
    packFiles: createBrowserPackFiles(parameters.get('disk') === 'full' ? 0 : Infinity),
  };
}
