import { spawnSync } from "node:child_process";

function runEvaluate(commandArguments, input = "") {
  return spawnSync(
    "npm",
    ["run", "--silent", "evaluate", "--", ...commandArguments],
    {
      encoding: "utf8",
      input,
      maxBuffer: Number.POSITIVE_INFINITY,
    }
  );
}

it("prints the readable sections for the given ids", () => {
  const { status, stdout } = runEvaluate(["engine.left", "engine.right"]);
  expect(status).toBe(0);
  expect(stdout.match(/^\S.*$/gm)).toEqual([
    "Summary",
    "Flight control mode",
    "EICAS",
    "Changed statuses",
    "Effects",
    "Open points",
  ]);
  expect(stdout).toMatch(/caution +ENG FAIL L/);
  expect(stdout).toMatch(/backup +electrical\.rat\n/);
});

it("prints one result per failure set with --json", () => {
  const { stdout } = runEvaluate(
    ["--json"],
    JSON.stringify([[], ["flight-control.pfc-disconnect"]])
  );
  const [normalResult, directResult] = JSON.parse(stdout);
  expect(normalResult).toEqual({
    statusById: expect.objectContaining({
      "engine.left": "normal",
      "electrical.rat": "standby",
    }),
    flightControlMode: "normal",
    alerts: [],
    summary: null,
    effects: [],
  });
  expect(directResult).toMatchObject({
    flightControlMode: "direct",
    alerts: expect.arrayContaining([
      { text: "PRI FLIGHT COMPUTERS", level: "caution", aural: "beeper" },
    ]),
    summary: expect.any(String),
    effects: expect.arrayContaining([
      {
        text: expect.any(String),
        severity: "mode",
        cardIds: expect.arrayContaining(["flight-controls"]),
      },
    ]),
  });
});

it("prints the content tables with --content", () => {
  const content = JSON.parse(runEvaluate(["--content"]).stdout);
  expect(Object.keys(content)).toEqual([
    "cards",
    "components",
    "alerts",
    "scenarios",
  ]);
  expect(content.cards).toHaveLength(13);
});

it.each([
  [
    "an unknown id argument",
    ["engine.left", "engine.third"],
    "",
    "engine.third",
  ],
  [
    "an unknown id in a failure set",
    ["--json"],
    '[[], ["engine.third"]]',
    "engine.third",
  ],
  ["malformed JSON", ["--json"], "[[", "JSON"],
  [
    "JSON of the wrong shape",
    ["--json"],
    '["engine.left"]',
    "array of failure sets",
  ],
])("exits with 1 and prints only an error for %s", (_title, commandArguments, input, expectedMessage) => {
  expect(runEvaluate(commandArguments, input)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining(expectedMessage),
  });
});
