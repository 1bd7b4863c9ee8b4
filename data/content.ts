import { airSystems } from "@/systems/air-systems/system";
import { apu } from "@/systems/apu/system";
import { autoFlight } from "@/systems/auto-flight/system";
import { electrical } from "@/systems/electrical/system";
import { engines } from "@/systems/engines/system";
import { fireProtection } from "@/systems/fire-protection/system";
import { flightControls } from "@/systems/flight-controls/system";
import { fuel } from "@/systems/fuel/system";
import { hydraulics } from "@/systems/hydraulics/system";
import { iceRain } from "@/systems/ice-rain/system";
import { landingGear } from "@/systems/landing-gear/system";
import { navigation } from "@/systems/navigation/system";
import { slatsFlaps } from "@/systems/slats-flaps/system";
import type { AircraftContent, SystemContent } from "@/types/content";

/**
 * The registry of systems, in content order: causes before consequences. It
 * orders EICAS lines and breaks summary ties. Each card sets its own Gallery position.
 */
const systems: readonly SystemContent[] = [
  fireProtection,
  engines,
  hydraulics,
  electrical,
  apu,
  fuel,
  navigation,
  flightControls,
  slatsFlaps,
  landingGear,
  airSystems,
  autoFlight,
  iceRain,
];

export const content: AircraftContent = {
  cards: systems
    .map(({ card }) => card)
    .sort((first, second) => first.order - second.order),
  components: systems.flatMap(({ components }) => components),
  alerts: systems.flatMap(({ alerts }) => alerts),
  effects: systems.flatMap(({ effects }) => effects),
  summaryRules: systems.flatMap(({ summaryRules }) => summaryRules),
  openPoints: systems.flatMap(({ openPoints }) => openPoints),
  alertingCondition: { operatingIds: ["navigation.eicas"] },
};
