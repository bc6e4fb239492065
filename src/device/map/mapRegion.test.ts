import { matchNumbers } from '../../../test/support/chartScenes';
import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';

const frame = { size: { width: 393, height: 852 }, insets: { top: 59, right: 0, bottom: 426, left: 20 } };

it('converts a camera to a region inside uneven insets and back', () => {
  const camera = { lat: 31, lon: -41, zoom: 9 };
  expect(convertRegionToCamera(convertCameraToRegion(camera, frame), frame)).toEqual(matchNumbers(camera));
});

it('never returns a region wider than the world', () => {
  expect(convertCameraToRegion({ lat: 0, lon: 0, zoom: 0 }, frame).longitudeDelta).toBe(360);
});
