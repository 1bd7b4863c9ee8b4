import { CHANNELS, type Channel } from "@/systems/electrical/channels";
import { getSideIds as getElectricalIds } from "@/systems/electrical/ids";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import { matchFireSwitchPulled } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  NEVER,
  requireAll,
  requireAny,
  requireFirst,
} from "@/systems/shared/sources";
import type { SourceGroup } from "@/types/component";
import { matchEngineFailure } from "./conditions";
import { getIgniterBusId, getSideIds } from "./ids";

function listGeneratorChannels(side: Side): Channel[] {
  return CHANNELS.filter((channel) => channel.side === side);
}

function requireIntactGenerator(side: Side): SourceGroup {
  return requireAny(
    ...listGeneratorChannels(side).map(({ generator }) => ({
      notFailed: generator,
    }))
  );
}

/** An intact route from the engine's own generators to its 115 Vac bus. */
function requireIntactBackupPath(side: Side): SourceGroup {
  return requireAll(
    requireIntactGenerator(side),
    requireAny(
      ...SIDES.map(getElectricalIds).map(({ feederBus, atu }) =>
        requireAll({ notFailed: feederBus }, { notFailed: atu })
      )
    ),
    { notFailed: getElectricalIds(side).ac115Bus }
  );
}

function defineEec(side: Side): ComponentDefinition {
  const { eec, eecChannelA, eecChannelB, pma } = getSideIds(side);
  const { ac115Bus } = getElectricalIds(side);
  return {
    id: eec,
    name: `${side.title} EEC`,
    description: `The electronic engine control (EEC) is the only link between the thrust lever and the ${side.id} engine. It runs on the engine’s own alternator, with airplane power as a backup. Without it the engine stops.`,
    kind: "computer",
    failable: false,
    sources: [
      requireAny(eecChannelA, eecChannelB),
      // The engine drives both power sources, so the last two entries break those dependency cycles.
      requireFirst(
        pma,
        ac115Bus,
        { notFailed: pma },
        requireIntactBackupPath(side)
      ),
    ],
    // A drive fault also breaks the backup path, but an event cannot be a source.
    inhibitCondition: {
      failedIds: [pma],
      all: [ac115Bus],
      allOf: listGeneratorChannels(side).map(({ generator, driveFault }) =>
        matchAnyFailed(generator, driveFault)
      ),
    },
    statusLabelRules: [
      {
        condition: { all: [eecChannelA, eecChannelB] },
        label: "Both channels lost",
      },
      {
        condition: {
          operatingIds: [eec],
          allOf: [matchAnyFailed(eecChannelA, eecChannelB)],
        },
        label: "On one channel",
      },
      {
        condition: { operatingIds: [eec, ac115Bus], all: [pma] },
        label: "On airplane power",
      },
    ],
    sourceCitation: citeManual("7.20.4"),
  };
}

function defineEecChannel(
  side: Side,
  channelLetter: "A" | "B"
): ComponentDefinition {
  return {
    id: getSideIds(side)[`eecChannel${channelLetter}`],
    name: `${side.title} EEC channel ${channelLetter}`,
    description: `One of two computers inside the ${side.id} electronic engine control (EEC). Either one can run the engine alone.`,
    kind: "computer",
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineIgniter(side: Side, igniterNumber: 1 | 2): ComponentDefinition {
  return {
    id: getSideIds(side)[`igniter${igniterNumber}`],
    name: `${side.title} engine igniter ${igniterNumber}`,
    description:
      "One of two spark plugs that light the fuel. A running engine needs neither; after a flameout both fire by themselves, even on standby power.",
    sources: [getIgniterBusId(side, igniterNumber)],
    activationCondition: matchEngineFailure(side),
    statusLabels: { backup: "Firing" },
    sourceCitation: citeManual("7.20.13"),
  };
}

/** The parts that control, start and relight one engine. */
export function defineControlComponents(side: Side): ComponentDefinition[] {
  const { engine, pma, eecAlternate, starter } = getSideIds(side);
  return [
    defineEec(side),
    defineEecChannel(side, "A"),
    defineEecChannel(side, "B"),
    {
      id: pma,
      name: `${side.title} engine PMA`,
      description: `The permanent magnet alternator (PMA) powers the ${side.id} engine’s electronic control, so the engine keeps running with every airplane bus dead.`,
      kind: "generator",
      sources: [engine],
      statusLabels: { unavailable: "Offline" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: eecAlternate,
      name: `${side.title} EEC alternate mode`,
      description:
        "The electronic engine control (EEC) changes to alternate mode when it lacks the signals for normal mode. Thrust does not change, but the engine is no longer protected from being pushed past its thrust rating.",
      role: "event",
      statusLabels: { standby: "Not active", failed: "Active" },
      actionLabels: {
        set: "Force alternate mode",
        clear: "Restore normal mode",
      },
      sourceCitation: citeManual("7.20.5"),
    },
    {
      id: starter,
      name: `${side.title} engine starters`,
      description:
        "There is no air starter: the engine’s two generators work as motors, and one is enough. In flight their power comes from the other engine or the auxiliary power unit (APU).",
      sources: [
        requireIntactGenerator(side),
        requireAny(...CHANNELS.map(({ atru }) => atru)),
      ],
      activationCondition: NEVER,
      inhibitCondition: matchFireSwitchPulled(side),
      statusLabels: { unavailable: "Not available" },
      sourceCitation: citeManual("6.20.1"),
    },
    defineIgniter(side, 1),
    defineIgniter(side, 2),
  ];
}
