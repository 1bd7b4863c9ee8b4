import "@expo/metro-runtime";
import { registerApp } from "../components/app/registerApp";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { createRecordingAlertSound } from "./recordingAlertSound";

registerApp({
  storage: createMemoryStorage(),
  alertSound: createRecordingAlertSound((call) =>
    console.info(`AlertSound: ${call}`)
  ),
});
