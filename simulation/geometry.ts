import type { Bounds, LineElement, Point } from "@/types/drawing";

export type Segment = readonly [Point, Point];

export function getBounds(points: readonly Point[]): Bounds {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** The vertices of `line`, with the corner that a `step` curve puts between two points that are not aligned. */
export function listLineVertices({ points, curve }: LineElement): Point[] {
  return points.flatMap((point, index): Point[] => {
    const previous = points[index - 1];
    const needsCorner =
      curve === "step" &&
      previous &&
      previous[0] !== point[0] &&
      previous[1] !== point[1];
    return needsCorner ? [[point[0], previous[1]], point] : [point];
  });
}

export function listSegments(vertices: readonly Point[]): Segment[] {
  return vertices.slice(1).map((vertex, index) => [vertices[index], vertex]);
}

export function listEdges(polygon: readonly Point[]): Segment[] {
  return listSegments([...polygon, polygon[0]]);
}

export function getDistanceToSegment(
  point: Point,
  [start, end]: Segment
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction =
    squaredLength === 0
      ? 0
      : Math.min(1, Math.max(0, projection / squaredLength));
  return getDistance(point, [
    start[0] + fraction * deltaX,
    start[1] + fraction * deltaY,
  ]);
}

/** Even-odd rule: a ray to the right crosses the outline an odd number of times. */
export function isInsidePolygon(
  [x, y]: Point,
  polygon: readonly Point[]
): boolean {
  const crossedEdges = listEdges(polygon).filter(
    ([[startX, startY], [endX, endY]]) => {
      const spansY = startY > y !== endY > y;
      return (
        spansY &&
        x < startX + ((y - startY) / (endY - startY)) * (endX - startX)
      );
    }
  );
  return crossedEdges.length % 2 === 1;
}

/** 0 for a point inside `polygon`. */
export function getDistanceToPolygon(
  point: Point,
  polygon: readonly Point[]
): number {
  if (isInsidePolygon(point, polygon)) {
    return 0;
  }
  return Math.min(
    ...listEdges(polygon).map((edge) => getDistanceToSegment(point, edge))
  );
}
