import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { createPanelPath } from "@/systems/shared/geometry";
import {
  drawLostDcBus,
  drawLostInstrumentBus,
  drawLostSupply,
} from "@/systems/shared/markers";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import type { ComponentId, SupplyPair } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { displayDrawing } from "./displayDrawing";
import {
  ALTERNATE_NAVIGATION,
  AOA_VANE_IDS,
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  CAPTAIN_DISPLAYS,
  DISPLAY_IDS,
  FIRST_OFFICER_DISPLAYS,
  GPS_IDS,
  GPWS,
  getFmcId,
  getSideIds,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  PITOT_IDS,
  STATIC_IDS,
  TCAS,
  TRANSPONDER,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
  WEATHER_RADAR,
} from "./ids";
import { OUTPUT_X, OUTPUT_Y, sensorDrawing } from "./sensorDrawing";

// Data flows upward: sensors, voted outputs, the two CCRs, then the displays.
const NETWORK_Y = 174;
const NETWORK_LEFT_X = 75;
const NETWORK_RIGHT_X = 285;
const ANTENNA_SIZE = { width: 22, height: 22 };
const RADIO_Y = 420;
const RADIO_CAPTION_Y = 440;

interface DataOutput {
  id: ComponentId;
  sourceIds: readonly ComponentId[];
  text: string;
  width: number;
  x: number;
}

const DATA_OUTPUTS: readonly DataOutput[] = [
  {
    id: BACKUP_AIRSPEED,
    sourceIds: AOA_VANE_IDS,
    text: "AOA SPD",
    x: OUTPUT_X.backupAirspeed,
    width: 66,
  },
  {
    id: VOTED_AIRSPEED,
    sourceIds: PITOT_IDS,
    text: "AIRSPEED",
    x: OUTPUT_X.airspeed,
    width: 62,
  },
  {
    id: VOTED_ALTITUDE,
    sourceIds: STATIC_IDS,
    text: "ALTITUDE",
    x: OUTPUT_X.altitude,
    width: 62,
  },
  {
    id: INERTIAL_DATA,
    sourceIds: INERTIAL_UNIT_IDS,
    text: "IRS",
    x: OUTPUT_X.inertial,
    width: 42,
  },
  {
    id: BACKUP_ALTITUDE,
    sourceIds: GPS_IDS,
    text: "GPS ALT",
    x: OUTPUT_X.backupAltitude,
    width: 56,
  },
];

function listOutputPairs({ id, sourceIds }: DataOutput): SupplyPair[] {
  return listPairs(sourceIds, [id]);
}

function drawDataOutput(output: DataOutput): ElementDefinition[] {
  const { id, text, x, width } = output;
  const junctionX = Math.min(Math.max(x, NETWORK_LEFT_X), NETWORK_RIGHT_X);
  return [
    drawSymbol("bus", id, [x, OUTPUT_Y], { text, width }),
    drawLine(
      listOutputPairs(output),
      `${junctionX},${NETWORK_Y} ${x},${OUTPUT_Y}`,
      { junctions: [[junctionX, NETWORK_Y]] }
    ),
  ];
}

function drawCcr(side: Side): ElementDefinition[] {
  const { ccr } = getSideIds(side);
  const displayPairs = DISPLAY_IDS.map((display) => createPair(ccr, display));
  return mirrorForSide(side, [
    drawSymbol("unit", ccr, [78, 144], {
      width: 146,
      height: 38,
      badgePoint: [151, 125],
      isContainer: true,
    }),
    drawLine(displayPairs, "75,114 75,124"),
    drawLine(displayPairs, `75,${NETWORK_Y} 75,164`, {
      junctions: [[NETWORK_LEFT_X, NETWORK_Y]],
    }),
  ]);
}

function drawFmc(fmcNumber: number, x: number): ElementDefinition {
  return drawSymbol("computer", getFmcId(fmcNumber), [x, 144], {
    text: `FMC ${fmcNumber}`,
    width: 38,
    height: 21,
  });
}

const LEFT_CCR = getSideIds(LEFT).ccr;
const RIGHT_CCR = getSideIds(RIGHT).ccr;

const computingResources: ElementDefinition[] = [
  ...SIDES.flatMap(drawCcr),
  drawLine(
    [
      createPair(LEFT_CCR, FIRST_OFFICER_DISPLAYS),
      createPair(RIGHT_CCR, CAPTAIN_DISPLAYS),
    ],
    "75,114 285,114"
  ),
  drawLabel("L CCR", [33, 144], { componentId: LEFT_CCR }),
  drawLostInstrumentBus(LEFT, [24, 115]),
  drawLostInstrumentBus(RIGHT, [55, 115]),
  drawFmc(1, 81),
  drawFmc(2, 126),
  drawSymbol("display", ALTERNATE_NAVIGATION, [180, 144], {
    text: "TCP",
    width: 38,
    height: 28,
  }),
  drawFmc(3, 234),
  drawLabel("R CCR", [327, 144], { componentId: RIGHT_CCR }),
  drawLostDcBus(LEFT, [305, 115]),
  drawLostDcBus(RIGHT, [336, 115]),
  drawLine(
    DATA_OUTPUTS.flatMap(listOutputPairs),
    `${NETWORK_LEFT_X},${NETWORK_Y} ${NETWORK_RIGHT_X},${NETWORK_Y}`
  ),
  ...DATA_OUTPUTS.flatMap(drawDataOutput),
];

function drawRadios(side: Side): ElementDefinition[] {
  const { radioAltimeter, dme, surveillance, ac115Bus } = getSideIds(side);
  return mirrorForSide(side, [
    drawSymbol("antenna", radioAltimeter, [18, RADIO_Y], {
      direction: "down",
      ...ANTENNA_SIZE,
    }),
    drawLabel(`${side.letter} RA`, [18, RADIO_CAPTION_Y], {
      componentId: radioAltimeter,
    }),
    drawSymbol("antenna", dme, [55, RADIO_Y], ANTENNA_SIZE),
    drawLabel(`${side.letter} DME`, [55, RADIO_CAPTION_Y], {
      componentId: dme,
    }),
    drawSymbol("computer", surveillance, [100, RADIO_Y], {
      text: `${side.letter} ISS`,
      width: 36,
      height: 19,
    }),
    drawLostSupply(ac115Bus, `${side.letter} 115`, [100, RADIO_CAPTION_Y], 33),
    drawLine([createPair(surveillance, TCAS)], `100,${RADIO_Y} 129,${RADIO_Y}`),
  ]);
}

function drawSurveillanceFunction(
  id: ComponentId,
  text: string,
  center: Point
): ElementDefinition {
  return drawSymbol("unit", id, center, { text, width: 42, height: 16 });
}

export const drawing: ElementDefinition[] = [
  ...displayDrawing,
  ...computingResources,
  ...sensorDrawing,
  ...SIDES.flatMap(drawRadios),
  drawArtwork("airframe", createPanelPath([180, RADIO_Y], 102, 48, 8)),
  drawSurveillanceFunction(WEATHER_RADAR, "WXR", [156, RADIO_Y - 11]),
  drawSurveillanceFunction(TCAS, "TCAS", [204, RADIO_Y - 11]),
  drawSurveillanceFunction(GPWS, "GPWS", [156, RADIO_Y + 11]),
  drawSurveillanceFunction(TRANSPONDER, "XPDR", [204, RADIO_Y + 11]),
];
