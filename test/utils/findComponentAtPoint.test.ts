import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { getComponent } from "@/simulation/lookup";
import { findComponentAtPoint } from "@/utils/schematic/findComponentAtPoint";
import { listVisibleElements } from "@/utils/schematic/paintOrder";

/** 22 points at Fit on a 360 point phone. */
const TAP_RADIUS = 22;

function createSquare(componentId, left, size, fields) {
  const [right, top, bottom] = [left + size, -size / 2, size / 2];
  const points = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  return { kind: "shape", componentId, points, ...fields };
}

function getCentroid({ points }) {
  return [0, 1].map(
    (axis) =>
      points.reduce((sum, point) => sum + point[axis], 0) / points.length
  );
}

describe("on a row of squares", () => {
  const card = {
    drawingPaths: [
      createSquare("engine.left", 0, 20),
      createSquare("engine.right", 40, 20),
      createSquare("apu.engine", 200, 200, { isContainer: true }),
      createSquare("electrical.rat", 290, 20),
      createSquare("fire.apu-fire", 500, 20, {
        visibilityCondition: { failedIds: ["fire.apu-fire"] },
      }),
      {
        kind: "label",
        componentId: "engine.left",
        points: [[600, 0]],
        text: "L ENG",
        anchor: "start",
        fontSize: 10,
      },
    ],
  };

  it.each([
    ["the shape under the point", 10, "engine.left"],
    ["a shape at the tap radius", -22, "engine.left"],
    ["nothing beyond the tap radius", -23, undefined],
    ["the nearer shape on the left", 29, "engine.left"],
    ["the nearer shape on the right", 31, "engine.right"],
    ["a container away from its parts", 220, "apu.engine"],
    ["a part inside a container on a near miss", 287, "electrical.rat"],
    ["nothing on a hidden shape", 510, undefined],
    ["the part of a caption under the point", 610, "engine.left"],
    ["nothing beside a caption", 590, undefined],
  ])("finds %s", (_, x, expectedId) => {
    expect(
      findComponentAtPoint(card, aircraft.normalState, [x, 0], TAP_RADIUS)
    ).toBe(expectedId);
  });
});

describe.each(aircraft.content.cards)("on the $id card at Fit", (card) => {
  const failableShapes = card.drawingPaths.filter(
    ({ kind, componentId }) =>
      kind === "shape" && getComponent(aircraft, componentId).failable
  );

  /** A container may have a part at its center, so its corners count too. */
  function isHit(shape, state) {
    const points = [
      getCentroid(shape),
      ...(shape.isContainer ? shape.points : []),
    ];
    return points.some(
      (point) =>
        findComponentAtPoint(card, state, point, TAP_RADIUS) ===
        shape.componentId
    );
  }

  function isVisible(shape, state) {
    return listVisibleElements(card, state).some(
      ({ element }) => element === shape
    );
  }

  it("hits every failable shape of the normal aircraft", () => {
    const { normalState } = aircraft;
    const missedShapes = failableShapes.filter(
      (shape) => isVisible(shape, normalState) && !isHit(shape, normalState)
    );
    expect(missedShapes.map(({ componentId }) => componentId)).toEqual([]);
  });

  it("hits each of its own parts once failed, so that a second tap restores it", () => {
    const missedIds = card.componentIds
      .filter((id) => getComponent(aircraft, id).failable)
      .filter((id) => {
        const state = evaluateAircraft(aircraft, [id]);
        return !failableShapes.some(
          (shape) => shape.componentId === id && isHit(shape, state)
        );
      });
    expect(missedIds).toEqual([]);
  });
});
