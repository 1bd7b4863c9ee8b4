import type { ComponentId } from "@/types/condition";

const SPOILER_COUNT = 14;

/** The components whose wiring on the real aircraft is not the mirror image of their counterpart's. */
export const ASYMMETRIC_IDS: readonly ComponentId[] = [
  // The left engine drives two of the three flight control PMGs, and cabinet C2 has none.
  "electrical.pmg.center",
  "flight-control.cabinet.c1",
  "flight-control.cabinet.c2",
  // Buses R2 and L1 feed the backup bus, and only TRU C1 has a feed of its own.
  "electrical.backup-bus",
  "electrical.tru.c1",
  "electrical.tru.c2",
  // So the loss of buses L1 and R2 deploys the RAT, and the loss of R1 and L2 does not.
  "electrical.rat",
  // The captain's instrument bus, or cabinet C1, feeds these single units.
  "electrical.hot-battery-bus",
  "electrical.bpcu",
  "fire.apu-loop.a",
  "fire.apu-loop.b",
  "air.outflow-valve.forward",
  "air.outflow-valve.aft",
  "flight-control.pfc.center",
  "navigation.isfd",
  // The APU draws fuel from the left side and starts through the right side.
  "apu.dc-fuel-pump",
  "apu.fuel-valve",
  "apu.start-power-unit",
  "apu.start-system",
  // Pump C1, on the left side's power, runs while C2 stands by.
  "hydraulic.electric-pump.c1",
  "hydraulic.electric-pump.c2",
  // The left tank's pumps are on buses R2 and L1, the right tank's on R1 and L2.
  "fuel.main-pump.left-forward",
  "fuel.main-pump.left-aft",
  "fuel.main-pump.right-forward",
  "fuel.main-pump.right-aft",
  // Only the captain's side has standby power. It shows EICAS and hosts two of the three FMCs.
  "navigation.ccr.left",
  "navigation.ccr.right",
  "navigation.displays.captain",
  "navigation.displays.first-officer",
  "navigation.alternate-navigation",
  "navigation.eicas",
  "navigation.fmc.1",
  "navigation.fmc.2",
  "navigation.fmc.3",
  // Both panels of a spoiler pair share one supply, and three systems spread unevenly over four ACEs.
  ...Array.from(
    { length: SPOILER_COUNT },
    (_, index) => `flight-control.spoiler.${index + 1}`
  ),
  "flight-control.flaperon.left",
  "flight-control.flaperon.right",
  "flight-control.rudder",
  // Each slat and flap motor has its own ACEs and bus.
  "high-lift.alternate-control",
  "high-lift.slat-hydraulic-motor",
  "high-lift.slat-electric-motor",
  "high-lift.flap-hydraulic-motor",
  "high-lift.flap-electric-motor",
  "high-lift.cruise-flaps",
  // The center TRUs feed the left outboard and the right inboard brakes.
  "gear.brake-power-supply.left-outboard",
  "gear.brake-power-supply.left-inboard",
  "gear.brake-power-supply.right-inboard",
  "gear.brake-power-supply.right-outboard",
  // A fan or heater on the centerline takes power from one side.
  "air.recirculation-fan.upper",
  "air.cooling-fan.forward-1",
  "air.cooling-fan.forward-2",
  "air.cooling-fan.aft-1",
  "air.cooling-fan.aft-2",
  "air.cargo-heat.forward",
  "ice.tat-heat",
];

/** These lines test ACEs C1 and R, which command the hydraulic slat and flap motors. */
export const ASYMMETRIC_ALERT_TEXTS: readonly string[] = [
  "SLATS DRIVE",
  "SLATS PRIMARY FAIL",
  "FLAPS DRIVE",
  "FLAPS PRIMARY FAIL",
];
