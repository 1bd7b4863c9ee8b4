import { aircraft } from "@/data/aircraft";
import { compileAircraft } from "@/simulation/compileAircraft";
import {
  ALL_INVARIANTS,
  verifyFailureSets,
} from "@/verification/verifyFailureSets";

/** The real aircraft with `fields` replaced in the component or alert `id`. */
function createMiswiredAircraft(id, fields) {
  function replaceFields(entry) {
    return entry.id === id ? { ...entry, ...fields } : entry;
  }
  const { content } = aircraft;
  return compileAircraft({
    ...content,
    components: content.components.map(replaceFields),
    alerts: content.alerts.map(replaceFields),
  });
}

function reportViolations(miswiredAircraft, failedIds) {
  return verifyFailureSets(
    miswiredAircraft,
    [failedIds],
    ALL_INVARIANTS
  ).messages.join("\n");
}

it.each([
  {
    fault: "a demand pump that removes its own trigger",
    id: "hydraulic.demand-pump.left",
    fields: { activationCondition: { all: ["hydraulic.system.left"] } },
    failedIds: ["hydraulic.engine-pump.left"],
    expected: "evaluation converges",
  },
  {
    fault: "direct mode beside secondary mode",
    id: "flight-control.mode.direct",
    fields: { activationCondition: { all: ["flight-control.mode.normal"] } },
    failedIds: ["high-lift.position-sensors"],
    expected: "exactly one flight control mode",
  },
  {
    fault: "a direct mode that never engages",
    id: "flight-control.mode.direct",
    fields: { activationCondition: { anyOf: [] } },
    failedIds: ["flight-control.pfc-disconnect"],
    expected: "exactly one flight control mode",
  },
  {
    fault: "an autopilot that ignores the mode",
    id: "autoflight.autopilot",
    fields: { sources: ["autoflight.mcp"] },
    failedIds: ["flight-control.pfc-disconnect"],
    expected: "no autopilot outside normal mode",
  },
  {
    fault: "a single-system line beside the line for two",
    id: "HYD PRESS SYS L",
    fields: { condition: { all: ["hydraulic.system.left"] } },
    failedIds: ["hydraulic.reservoir.left", "hydraulic.reservoir.right"],
    expected: "HYD PRESS SYS names exactly the lost systems",
  },
  {
    fault: "a RAT line that follows the RAT pump",
    id: "RAT UNLOCKED",
    fields: { condition: { operatingIds: ["hydraulic.rat-pump"] } },
    failedIds: ["engine.left", "engine.right", "hydraulic.rat-pump"],
    expected: "RAT UNLOCKED is missing",
  },
  {
    fault: "a RAT line that follows the engines",
    id: "RAT UNLOCKED",
    fields: { condition: { all: ["engine.left", "engine.right"] } },
    failedIds: ["engine.left", "engine.right", "electrical.rat"],
    expected: "RAT UNLOCKED is unexpected",
  },
  {
    fault: "an unsuppressed PACK L",
    id: "PACK L",
    fields: { suppressedBy: [] },
    failedIds: ["air.pack.left", "air.pack.right"],
    expected: "no combined line beside its parts",
  },
  {
    fault: "an APU start that only its own result explains",
    id: "apu.auto-start",
    fields: {
      activationCondition: {
        anyOf: [
          { operatingIds: ["apu.engine"] },
          { all: ["engine.left"], notOperatingIds: ["apu.engine"] },
        ],
      },
    },
    failedIds: ["engine.left"],
    expected: "every changed part traces to failedIds",
  },
  {
    fault: "a demand pump on its own side's ATRU",
    id: "hydraulic.demand-pump.left",
    fields: { sources: ["hydraulic.reservoir.left", "electrical.atru.l2"] },
    failedIds: ["electrical.ac-bus.l2"],
    expected: "hydraulic.demand-pump.left differs from its mirror",
  },
  {
    fault: "a line that reads the other side",
    id: "TILLER R",
    fields: { condition: { failedIds: ["gear.tiller.left"] } },
    failedIds: ["gear.tiller.left"],
    expected: "TILLER L differs from its mirror",
  },
])("reports $fault as: $expected", ({ id, fields, failedIds, expected }) => {
  expect(
    reportViolations(createMiswiredAircraft(id, fields), failedIds)
  ).toContain(expected);
});

it("reports a part that the solver runs without a declared source", () => {
  const pumpId = "hydraulic.engine-pump.left";
  const miswiredAircraft = {
    ...createMiswiredAircraft(pumpId, { sources: [] }),
    content: aircraft.content,
  };
  expect(reportViolations(miswiredAircraft, ["engine.left"])).toContain(
    `${pumpId} operates without its sources`
  );
});
