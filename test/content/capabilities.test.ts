import { aircraft } from "@/data/aircraft";
import { flightCapabilities } from "@/data/capabilities/flightCapabilities";
import { landingCapabilities } from "@/data/capabilities/landingCapabilities";
import { assessCapability } from "@/simulation/consequences";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";

const RAT_ONLY = ["engine.left", "engine.right", "apu.engine"];
const BOTH_CCRS = ["navigation.ccr.left", "navigation.ccr.right"];
const ALL_ACES = ["left", "c1", "c2", "right"].map(
  (position) => `flight-control.ace.${position}`
);
/** Three brakes on each side, so that neither side is lost completely. */
const BRAKE_IDS = [1, 2, 3, 4, 5, 7].map(
  (wheelNumber) => `gear.brake.${wheelNumber}`
);

/** Rows of `[failedIds, expectedOutcome, expectedText]`. */
const rowsByCapabilityName = {
  "Flight control mode": [
    [[], "kept", "Normal"],
    [RAT_ONLY, "kept", "Normal"],
    [["high-lift.position-sensors"], "limited", "Secondary"],
    [["flight-control.pfc-disconnect"], "limited", "Direct"],
    [ALL_ACES, "lost", "Backup wiring"],
  ],
  Autopilot: [
    [[], "kept", "Available"],
    [RAT_ONLY, "kept", "Available"],
    [["autoflight.disengage-bar"], "lost", "Disengaged"],
    [["flight-control.pfc-disconnect"], "lost", "Lost"],
    [BOTH_CCRS, "limited", "Basic modes"],
  ],
  Autothrottle: [
    [[], "kept", "Available"],
    [["autoflight.autothrottle-servo.right"], "limited", "Left only"],
    [["engine.fuel-control.left"], "limited", "Right only"],
    [["engine.left", "engine.right"], "lost", "Lost"],
  ],
  "Slats and flaps": [
    [[], "kept", "extend normally"],
    [
      [
        "high-lift.alternate-switch",
        "high-lift.slat-electric-motor",
        "high-lift.flap-electric-motor",
      ],
      "lost",
      "do not move by ALTN FLAPS",
    ],
    [RAT_ONLY, "lost", "do not move in any mode"],
    [
      ["high-lift.lever", "high-lift.flap-drive"],
      "lost",
      "are down to slats, by ALTN FLAPS",
    ],
    [
      ["high-lift.lever", "high-lift.slat-drive"],
      "lost",
      "are down to flaps, by ALTN FLAPS",
    ],
    [
      ["hydraulic.reservoir.center", "electrical.ac-bus.r1"],
      "lost",
      "are down to slats only",
    ],
    [
      ["hydraulic.reservoir.center", "electrical.ac-bus.l1"],
      "lost",
      "are down to flaps only",
    ],
    [
      ["high-lift.electronics"],
      "limited",
      "by ALTN FLAPS, to flaps 20 at most",
    ],
    [
      ["hydraulic.reservoir.center"],
      "limited",
      "run slowly, on electric motors",
    ],
    [
      ["high-lift.flap-hydraulic-motor"],
      "limited",
      "both extend, the flaps slowly",
    ],
    [
      ["high-lift.slat-hydraulic-motor"],
      "limited",
      "both extend, the slats slowly",
    ],
  ],
  Gear: [
    [[], "kept", "extends normally"],
    [
      ["hydraulic.reservoir.center", "gear.alternate-pump"],
      "lost",
      "cannot be lowered",
    ],
    [["gear.leg.nose"], "lost", "does not come down on every leg"],
    [
      ["hydraulic.reservoir.center", "gear.drag-brace.left"],
      "limited",
      "by alternate extension, and a main leg may not lock",
    ],
    [
      ["hydraulic.isolation-valve.nose-gear", "gear.side-brace.right"],
      "limited",
      "by alternate extension, and a main leg may not lock",
    ],
    [
      ["gear.side-brace.left"],
      "limited",
      "comes down, but a main leg may not lock",
    ],
    [
      ["hydraulic.reservoir.center", "gear.alternate-switch"],
      "limited",
      "is down by alternate extension, doors open",
    ],
    [RAT_ONLY, "limited", "by alternate extension only"],
    [
      ["hydraulic.isolation-valve.nose-gear"],
      "limited",
      "needs alternate extension for the nose leg",
    ],
    [["gear.doors"], "limited", "extends, but its doors do not close"],
  ],
  Brakes: [
    [[], "kept", "work normally, with autobrake"],
    [["hydraulic.reservoir.center"], "kept", "work normally, with autobrake"],
    [
      ["gear.brake-control-unit.left", "gear.brake-control-unit.right"],
      "lost",
      "are lost on every wheel",
    ],
    [
      [...RAT_ONLY, "electrical.battery.main"],
      "lost",
      "are not assured without the battery",
    ],
    [
      ["gear.brake-control-unit.left"],
      "limited",
      "work on the right side only",
    ],
    [
      ["gear.brake-control-unit.right"],
      "limited",
      "work on the left side only",
    ],
    [
      ["gear.brake-control-unit.left", "gear.brake.3"],
      "limited",
      "work on part of the right side only",
    ],
    [
      ["gear.brake-control-unit.right", "gear.brake.1"],
      "limited",
      "work on part of the left side only",
    ],
    [
      ["gear.antiskid", "gear.brake.1"],
      "limited",
      "work on fewer wheels, without antiskid",
    ],
    [BRAKE_IDS.slice(0, 1), "limited", "work on 7 of the 8 wheels"],
    [BRAKE_IDS.slice(0, 2), "limited", "work on 6 of the 8 wheels"],
    [BRAKE_IDS.slice(0, 3), "limited", "work on 5 of the 8 wheels"],
    [BRAKE_IDS.slice(0, 4), "limited", "work on 4 of the 8 wheels"],
    [BRAKE_IDS.slice(0, 5), "limited", "work on 3 of the 8 wheels"],
    [BRAKE_IDS, "limited", "work on 2 of the 8 wheels"],
    [["gear.antiskid"], "limited", "by pedal, without antiskid"],
    [RAT_ONLY, "limited", "by pedal, backed by the battery"],
    [BOTH_CCRS, "limited", "by pedal, with no autobrake"],
    [["gear.brake-overheat"], "limited", "work, but one is hot"],
  ],
  Steering: [
    [[], "kept", "works normally"],
    [
      ["hydraulic.reservoir.center"],
      "lost",
      "is lost, unless reserve fluid restores it",
    ],
    [
      ["hydraulic.reservoir.center", "hydraulic.electric-pump.c1"],
      "lost",
      "is lost",
    ],
    [RAT_ONLY, "lost", "is lost"],
    [BOTH_CCRS, "limited", "may be lost"],
    [
      ["gear.tiller.left", "gear.tiller.right"],
      "limited",
      "by rudder pedals only",
    ],
    [["gear.tiller.left"], "limited", "by one tiller and the pedals"],
  ],
  Speedbrake: [
    [[], "kept", "deploys automatically"],
    [[...RAT_ONLY, "hydraulic.rat-pump"], "lost", "has no panel left"],
    [ALL_ACES, "lost", "has no panel left"],
    [RAT_ONLY, "limited", "by hand, with fewer panels"],
    [["flight-control.pfc-disconnect"], "limited", "by hand only"],
    [["hydraulic.reservoir.left"], "limited", "deploys with fewer panels"],
  ],
  Reversers: [
    [[], "kept", "both work"],
    [RAT_ONLY, "lost", "are both lost"],
    [["fire.engine-switch.left"], "limited", "on the right engine only"],
    [["hydraulic.reservoir.right"], "limited", "on the left engine only"],
  ],
  Autoland: [
    [[], "kept", "is expected to show LAND 3"],
    [["navigation.iru.left"], "kept", "is expected to show LAND 3"],
    [RAT_ONLY, "lost", "is not available"],
    [["high-lift.slat-drive"], "lost", "is not to be used with a failed drive"],
    [["autoflight.computer.left"], "limited", "is expected to show LAND 2"],
    [
      ["hydraulic.reservoir.center"],
      "limited",
      "is expected to show LAND 2 at best",
    ],
    [
      ["navigation.gps.left", "navigation.gps.right"],
      "limited",
      "on ILS only, not on GLS",
    ],
    [["engine.left"], "limited", "may be downgraded from LAND 3"],
    [
      ["autoflight.autothrottle-servo.right"],
      "limited",
      "may be downgraded from LAND 3",
    ],
    [
      ["navigation.iru.left", "navigation.iru.right"],
      "limited",
      "may be downgraded from LAND 3",
    ],
    [["navigation.ccr.right"], "limited", "may be downgraded from LAND 3"],
    [
      ["autoflight.backdrive.pedal"],
      "limited",
      "may be downgraded from LAND 3",
    ],
    [["gear.steering"], "limited", "may be downgraded from LAND 3"],
    [["flight-control.stabilizer"], "limited", "may be downgraded from LAND 3"],
  ],
};

describe.each([
  ...flightCapabilities,
  ...landingCapabilities,
])("$name", (capability) => {
  const rows = rowsByCapabilityName[capability.name];

  function getVerdict(failedIds) {
    return assessCapability(
      aircraft,
      evaluateAircraft(aircraft, failedIds),
      capability
    );
  }

  it.each(rows)("with %j set is %s: %s", (failedIds, outcome, text) => {
    expect(getVerdict(failedIds)).toMatchObject({ outcome, text });
  });

  it("has a table row for every rule", () => {
    const verdicts = rows.map(([failedIds]) => getVerdict(failedIds));
    expect(capability.rules.filter((rule) => !verdicts.includes(rule))).toEqual(
      []
    );
  });
});
