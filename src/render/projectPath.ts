import {
  convertWorldToScreen,
  projectCoordinate,
  wrapWorldPoint,
  type Coordinate,
  type Point,
  type Viewport,
} from '../domain/geo';

/** Returns `path` in world units. `x` is continuous: it leaves the range 0 to 1 where the path crosses ±180°. */
export function projectPath(path: readonly Coordinate[]): Point[] {
  const worldPoints: Point[] = [];
  for (const coordinate of path) {
    const worldPoint = projectCoordinate(coordinate);
    worldPoints.push(wrapWorldPoint(worldPoint, (worldPoints.at(-1) ?? worldPoint).x));
  }
  return worldPoints;
}

/** Uses one copy of the world for the whole path: the one in which its middle is nearest to the viewport's centre. */
export function convertWorldPathToScreen(worldPath: readonly Point[], viewport: Viewport): Point[] {
  'worklet';
  const middleX = worldPath.reduce((sum, { x }) => sum + x, 0) / worldPath.length;
  const worldOffset = Math.round(viewport.x - middleX);
  return worldPath.map(({ x, y }) => convertWorldToScreen({ x: x + worldOffset, y }, viewport));
}

export function convertPathToScreen(path: readonly Coordinate[], viewport: Viewport): Point[] {
  return convertWorldPathToScreen(projectPath(path), viewport);
}
