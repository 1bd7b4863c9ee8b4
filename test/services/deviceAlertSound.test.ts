import { setImmediate as flushPromises } from "node:timers/promises";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createDeviceAlertSound } from "@/services/deviceAlertSound";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("@/assets/sounds/fire-bell.wav", () => "fire-bell.wav");
jest.mock("@/assets/sounds/wailer.wav", () => "wailer.wav");
jest.mock("@/assets/sounds/siren.wav", () => "siren.wav");
jest.mock("@/assets/sounds/beeper.wav", () => "beeper.wav");

let players;

function createPlayer(source, overrides) {
  const player = {
    source,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    ...overrides,
  };
  players.push(player);
  return player;
}

function throwPlaybackError() {
  throw new Error("Audio session unavailable");
}

/** Makes `calls` without waiting between them. Each is an aural id or "stop". */
async function runCalls(...calls) {
  const alertSound = createDeviceAlertSound();
  for (const call of calls) {
    if (call === "stop") {
      alertSound.stop();
    } else {
      alertSound.play(call);
    }
  }
  await flushPromises();
}

/** The sources of the players that were started and not released. */
function listActiveSources() {
  return players
    .filter(
      ({ play, release }) => play.mock.calls.length > release.mock.calls.length
    )
    .map(({ source }) => source);
}

beforeEach(() => {
  players = [];
  jest.resetAllMocks();
  createAudioPlayer.mockImplementation(createPlayer);
});

it.each([
  ["fire-bell", true],
  ["wailer", true],
  ["siren", true],
  ["beeper", false],
])("plays the file of %s with loop set to %s", async (auralId, loop) => {
  await runCalls(auralId);
  expect(listActiveSources()).toEqual([`${auralId}.wav`]);
  expect(players[0].loop).toBe(loop);
});

it("plays in silent mode and mixes with other audio", async () => {
  await runCalls();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
});

it("replaces the aural that is playing", async () => {
  await runCalls("siren", "fire-bell");
  expect(listActiveSources()).toEqual(["fire-bell.wav"]);
});

it("pauses and releases the player once when stop follows play at once, twice", async () => {
  await runCalls("siren", "stop", "stop");
  expect(players[0].pause).toHaveBeenCalledTimes(1);
  expect(players[0].release).toHaveBeenCalledTimes(1);
});

it("plays although the audio mode cannot be set", async () => {
  setAudioModeAsync.mockRejectedValue(new Error("Audio mode rejected"));
  await runCalls("siren");
  expect(listActiveSources()).toEqual(["siren.wav"]);
});

it.each([
  ["createAudioPlayer", throwPlaybackError],
  [
    "play",
    (source) => createPlayer(source, { play: jest.fn(throwPlaybackError) }),
  ],
  ["pause", (source) => createPlayer(source, { pause: throwPlaybackError })],
])("skips an error in %s and plays only the next aural", async (_, createFaultyPlayer) => {
  createAudioPlayer.mockImplementationOnce(createFaultyPlayer);
  await runCalls("siren", "fire-bell");
  expect(listActiveSources()).toEqual(["fire-bell.wav"]);
});
