import type { AlertSound } from "@/services/services";
import type { AuralId } from "@/types/content";

type SoundCall = AuralId | "stop";

interface RecordingAlertSound extends AlertSound {
  /** The aural of each `play` call, and "stop" for each `stop` call. */
  calls: SoundCall[];
}

export function createRecordingAlertSound(
  onCall?: (call: SoundCall) => void
): RecordingAlertSound {
  const calls: SoundCall[] = [];
  function recordCall(call: SoundCall): void {
    calls.push(call);
    onCall?.(call);
  }
  return { calls, play: recordCall, stop: () => recordCall("stop") };
}
