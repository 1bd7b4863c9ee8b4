import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import { AFT, FORWARD, getSideIds, type Section } from "./ids";

const LIQUID_Y = 353;
const FIRST_PUMP_X = 90;
const EQUIPMENT_Y = 420;
const FAN_JUNCTIONS = parsePoints("80,404 118,404");
const ROTOR_SIZE = { width: 22, height: 22 };

/** A full-width panel with `title` on a tab in the middle of its top edge. */
function drawStrip(
  title: string,
  top: number,
  bottom: number
): ElementDefinition[] {
  const pathData = [
    `M12,${top} L112,${top} C120,${top} 118,${top - 8} 126,${top - 8}`,
    `L234,${top - 8} C242,${top - 8} 240,${top} 248,${top}`,
    `L348,${top} Q356,${top} 356,${top + 8}`,
    `L356,${bottom - 8} Q356,${bottom} 348,${bottom}`,
    `L12,${bottom} Q4,${bottom} 4,${bottom - 8}`,
    `L4,${top + 8} Q4,${top} 12,${top} Z`,
  ].join(" ");
  return [drawArtwork("panel", pathData), drawLabel(title, [180, top])];
}

function drawCoolantPump(
  side: Side,
  pumpNumber: 1 | 2,
  x: number
): ElementDefinition[] {
  const ids = getSideIds(side);
  const pump = ids[`liquidPump${pumpNumber}`];
  return [
    ...[LIQUID_Y - 16, LIQUID_Y + 16].map((y) =>
      drawLine([createPair(pump, ids.liquidLoop)], `44,${y} ${x},${LIQUID_Y}`, {
        junctions: [[FIRST_PUMP_X, y]],
      })
    ),
    drawSymbol("pump", pump, [x, LIQUID_Y], ROTOR_SIZE),
    drawSymbol(
      "marker",
      `electrical.ac-bus.${side.prefix}${pumpNumber}`,
      [x + 24, LIQUID_Y],
      { text: `${side.letter}${pumpNumber}`, width: 18 }
    ),
  ];
}

function drawLiquidCooling(side: Side): ElementDefinition[] {
  return mirrorForSide(side, [
    drawSymbol("reservoir", getSideIds(side).liquidLoop, [42, LIQUID_Y], {
      text: `${side.letter} LOOP`,
      width: 58,
      height: 42,
    }),
    ...drawCoolantPump(side, 1, FIRST_PUMP_X),
    ...drawCoolantPump(side, 2, 141),
  ]);
}

function drawEquipmentCooling({
  abbreviation,
  equipmentCooling,
  primaryFan,
  backupFan,
  overrideValve,
}: Section): ElementDefinition[] {
  function drawBranch(
    id: ComponentId,
    caption: string,
    x: number
  ): ElementDefinition[] {
    return [
      drawLine([createPair(id, equipmentCooling)], `34,404 ${x},411`, {
        junctions: FAN_JUNCTIONS.filter(([junctionX]) => junctionX <= x),
      }),
      drawLabel(caption, [x, 438], { componentId: id }),
    ];
  }
  return [
    drawSymbol("unit", equipmentCooling, [33, EQUIPMENT_Y], {
      text: `${abbreviation}\nRACKS`,
      width: 44,
      height: 40,
    }),
    drawSymbol("fan", primaryFan, [80, EQUIPMENT_Y], ROTOR_SIZE),
    ...drawBranch(primaryFan, "FAN 1", 80),
    drawSymbol("fan", backupFan, [118, EQUIPMENT_Y], ROTOR_SIZE),
    ...drawBranch(backupFan, "FAN 2", 118),
    drawSymbol("valve", overrideValve, [156, EQUIPMENT_Y]),
    ...drawBranch(overrideValve, "OVRD", 156),
  ];
}

export const coolingDrawing: ElementDefinition[] = [
  ...drawStrip("LIQUID COOLING", 326, 380),
  ...SIDES.flatMap(drawLiquidCooling),
  ...drawStrip("EQUIPMENT COOLING", 393, 446),
  ...mirrorForSide(LEFT, drawEquipmentCooling(FORWARD)),
  ...mirrorForSide(RIGHT, drawEquipmentCooling(AFT)),
];
