import type { LatLng, Region } from 'react-native-maps';
import {
  centerCamera,
  convertScreenToCoordinate,
  createInsetRect,
  createViewport,
  getWorldSize,
  normalizeLongitude,
  TILE_SIZE,
  type Camera,
  type Coordinate,
  type Insets,
  type Size,
} from '../../domain/geo';

/** A camera describes the whole chart area of `size`. A MapKit region describes the part inside `insets`. */
export type RegionFrame = { size: Size; insets: Insets };

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: normalizeLongitude(longitude) };
}

export function convertCameraToRegion(camera: Camera, { size, insets }: RegionFrame): Region {
  const viewport = createViewport(camera, size);
  const { x, y, width, height } = createInsetRect(size, insets);
  const getCoordinateAt = (screenY: number) => convertScreenToCoordinate({ x: x + width / 2, y: screenY }, viewport);
  return {
    ...convertToLatLng(getCoordinateAt(y + height / 2)),
    latitudeDelta: getCoordinateAt(y).lat - getCoordinateAt(y + height).lat,
    // MapKit raises an exception for a span wider than the world.
    longitudeDelta: Math.min((360 * width) / getWorldSize(camera.zoom), 360),
  };
}

export function convertRegionToCamera(region: Region, { size, insets }: RegionFrame): Camera {
  const zoom = Math.log2((360 * createInsetRect(size, insets).width) / (TILE_SIZE * region.longitudeDelta));
  return centerCamera(convertFromLatLng(region), zoom, insets);
}
