import type { AuralId } from "@/types/content";

/** Plays one aural at a time. Neither method throws. */
export interface AlertSound {
  /** Replaces the aural that is playing. The beeper plays once, and the others repeat. */
  play: (auralId: AuralId) => void;
  stop: () => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  removeItem: (key: string) => Promise<void>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** What an entry point hands to the app. */
export interface Services {
  alertSound: AlertSound;
  storage: KeyValueStorage;
}
