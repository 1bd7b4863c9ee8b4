import { StatusColors } from "@/constants/colors";
import {
  getDistance,
  getDistanceToSegment,
  listLineVertices,
  listSegments,
  type Segment,
} from "@/simulation/geometry";
import { formatPoint, interpolatePoint } from "@/systems/shared/pathData";
import type { Appearance, LineElement, Point } from "@/types/drawing";
import {
  createCirclePath,
  DASH_PATTERN,
  type PathPrimitive,
} from "./primitives";

const GAP_RADIUS = 4.5;
const JUNCTION_RADIUS = 2.4;

/** Path commands from the start of `segment` to its end that skip each of the `gaps` on it. */
function traceSegment(segment: Segment, gaps: readonly Point[]): string {
  const [start, end] = segment;
  const length = getDistance(start, end);
  const gapCommands = gaps
    .filter((gap) => getDistanceToSegment(gap, segment) < 1)
    .map((gap) => getDistance(start, gap))
    .sort((first, second) => first - second)
    .map((distance) => {
      const gapStart = interpolatePoint(
        start,
        end,
        (distance - GAP_RADIUS) / length
      );
      const gapEnd = interpolatePoint(
        start,
        end,
        (distance + GAP_RADIUS) / length
      );
      return `L${formatPoint(gapStart)} M${formatPoint(gapEnd)}`;
    });
  return [...gapCommands, `L${formatPoint(end)}`].join(" ");
}

function createStrokes(d: string, appearance: Appearance): PathPrimitive[] {
  if (appearance === "unavailable" || appearance === "failed") {
    return [
      {
        d,
        stroke: StatusColors.unavailable,
        strokeWidth: 1,
        strokeDasharray: DASH_PATTERN,
      },
    ];
  }
  if (appearance === "standby" || appearance === "neutral") {
    return [{ d, stroke: StatusColors.unavailable, strokeWidth: 1 }];
  }
  const stroke = StatusColors[appearance];
  return [
    { d, stroke, strokeWidth: 5.5, strokeOpacity: 0.13 },
    { d, stroke, strokeWidth: 2 },
  ];
}

export function createLinePaths(
  line: LineElement,
  appearance: Appearance
): PathPrimitive[] {
  const vertices = listLineVertices(line);
  const commands = listSegments(vertices).map((segment) =>
    traceSegment(segment, line.gaps)
  );
  const strokes = createStrokes(
    `M${formatPoint(vertices[0])} ${commands.join(" ")}`,
    appearance
  );
  if (line.junctions.length === 0) {
    return strokes;
  }
  const junctionPath = line.junctions
    .map((junction) => createCirclePath(junction, JUNCTION_RADIUS))
    .join(" ");
  return [...strokes, { d: junctionPath, fill: strokes[0].stroke }];
}
