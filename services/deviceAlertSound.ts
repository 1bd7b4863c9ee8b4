import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";
import type { AuralId } from "@/types/content";
import type { AlertSound } from "./services";

const SOUND_FILES: Record<AuralId, number> = {
  "fire-bell": require("../assets/sounds/fire-bell.wav"),
  wailer: require("../assets/sounds/wailer.wav"),
  siren: require("../assets/sounds/siren.wav"),
  beeper: require("../assets/sounds/beeper.wav"),
};

export function createDeviceAlertSound(): AlertSound {
  let player: AudioPlayer | undefined;
  let lastOperation: Promise<void> = Promise.resolve();

  /** Runs operations in call order. One that fails is skipped: lamps and lines do not depend on sound. */
  function enqueueOperation(operation: () => void | Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
  }

  function releasePlayer(): void {
    const releasedPlayer = player;
    player = undefined;
    try {
      releasedPlayer?.pause();
      releasedPlayer?.remove();
    } finally {
      // A looping player that is not released could never be stopped.
      releasedPlayer?.release();
    }
  }

  function startPlayer(auralId: AuralId): void {
    // By default, `pause` deactivates the iOS audio session 100 ms later, even if the next aural is loading.
    player = createAudioPlayer(SOUND_FILES[auralId], {
      keepAudioSessionActive: true,
    });
    player.loop = auralId !== "beeper";
    player.play();
  }

  // `playsInSilentMode` defaults to false on iOS.
  enqueueOperation(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
    })
  );

  return {
    play: (auralId) => {
      enqueueOperation(releasePlayer);
      enqueueOperation(() => startPlayer(auralId));
    },
    stop: () => enqueueOperation(releasePlayer),
  };
}
