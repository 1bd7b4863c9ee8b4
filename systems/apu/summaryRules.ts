import { APU_GENERATOR_IDS } from "@/systems/electrical/ids";
import { APU_RUN_DEMAND } from "@/systems/shared/conditions";
import { Priority } from "@/systems/shared/priorities";
import type { SummaryRule } from "@/types/content";
import { APU_ON_STANDBY } from "./conditions";
import {
  APU,
  APU_FUEL_VALVE,
  CONTROLLER,
  DC_FUEL_PUMP,
  FUEL_MODULE,
  HIGH_EGT,
  HIGH_OIL_TEMPERATURE,
  IGNITION,
  INLET_DOOR,
  LOW_OIL_PRESSURE,
  OVERSPEED,
  SELECTOR,
  START_POWER_UNIT,
} from "./ids";

/** Failures that keep the APU from running, with one sentence without run demand and one with it. */
const DISABLING_FAILURES = [
  {
    id: APU,
    idleSentence:
      "The APU is gone as a backup power source. No alert shows it until a start is tried.",
    demandSentence:
      "The APU is called for but will not run, so its two generators give nothing.",
  },
  {
    id: CONTROLLER,
    idleSentence:
      "Without its controller the APU cannot start. No alert shows it until a start is tried.",
    demandSentence:
      "The APU is called for, but with no controller nothing runs its start.",
  },
  {
    id: INLET_DOOR,
    idleSentence:
      "With its inlet door stuck shut, the APU could not start. No alert shows it yet.",
    demandSentence:
      "The inlet door will not open, so the APU start never gets as far as cranking.",
  },
  {
    id: APU_FUEL_VALVE,
    idleSentence:
      "With its fuel valve stuck shut, the APU could not start. No alert shows it yet.",
    demandSentence:
      "The APU fuel valve will not open, so the start fails for lack of fuel.",
  },
  {
    id: FUEL_MODULE,
    idleSentence:
      "Nothing can meter fuel to the APU, so it could not start. No alert shows it yet.",
    demandSentence:
      "The APU start fails, because no fuel is metered to its combustor.",
  },
  {
    id: IGNITION,
    idleSentence:
      "With no spark the APU could not light. No alert shows it until a start is tried.",
    demandSentence:
      "The APU start fails, because there is no spark to light the fuel.",
  },
  {
    id: OVERSPEED,
    idleSentence:
      "The APU is off, so no alert shows. Started, it would overspeed and shut itself down.",
    demandSentence:
      "An overspeed shuts the APU down at once, even in flight. Its generators are lost.",
  },
];

const LIMIT_EVENTS = [
  { id: LOW_OIL_PRESSURE, symptom: "low oil pressure" },
  { id: HIGH_EGT, symptom: "its exhaust too hot" },
  { id: HIGH_OIL_TEMPERATURE, symptom: "its oil too hot" },
];

export const summaryRules: SummaryRule[] = [
  ...DISABLING_FAILURES.flatMap(({ id, idleSentence, demandSentence }) => [
    {
      condition: { failedIds: [id], allOf: [APU_RUN_DEMAND] },
      sentence: demandSentence,
      priority: Priority.minor + 40,
    },
    {
      condition: { failedIds: [id], not: APU_RUN_DEMAND },
      sentence: idleSentence,
      priority: Priority.redundancy + 45,
    },
  ]),
  ...LIMIT_EVENTS.flatMap(({ id, symptom }) => [
    {
      condition: { failedIds: [id], operatingIds: [APU] },
      sentence: `The APU runs on with ${symptom}. In flight, stopping it is left to the crew.`,
      priority: Priority.moderate + 10,
    },
    {
      condition: { failedIds: [id], allOf: [APU_ON_STANDBY] },
      sentence: `The APU is off, so no alert shows. Started, it would run with ${symptom}.`,
      priority: Priority.redundancy + 5,
    },
  ]),
  {
    condition: { failedIds: APU_GENERATOR_IDS },
    sentence:
      "The APU’s generators are also its starters. With both lost, it cannot start.",
    priority: Priority.minor + 19,
  },
  {
    condition: { failedIds: [DC_FUEL_PUMP], none: [APU_FUEL_VALVE] },
    sentence:
      "In cruise the APU now needs an AC fuel pump to start. No alert shows it.",
    priority: Priority.redundancy + 15,
  },
  {
    condition: { failedIds: [START_POWER_UNIT] },
    sentence:
      "An APU start now needs an engine generator: the battery start is lost. No alert shows it.",
    priority: Priority.redundancy + 15,
  },
  {
    condition: { failedIds: [SELECTOR], operatingIds: APU_GENERATOR_IDS },
    sentence:
      "The APU is running, with both generators ready to take over a main bus.",
    priority: Priority.crewAction + 10,
  },
];
