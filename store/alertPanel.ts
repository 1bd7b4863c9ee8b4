import { sortByLevel } from "@/simulation/alerts";
import type { AlertDef, AlertLevel, AuralId } from "@/types/content";
import type { LampId } from "@/types/userData";

export const LAMP_IDS: readonly LampId[] = ["masterWarning", "masterCaution"];

export const LAMP_LEVELS: Record<LampId, AlertLevel> = {
  masterWarning: "warning",
  masterCaution: "caution",
};

const AURALS_BY_PRIORITY: readonly AuralId[] = [
  "fire-bell",
  "wailer",
  "siren",
  "beeper",
];

export interface AlertPanelState {
  /** The aural to play. Each new object is one request, so an unchanged one does not restart it. */
  auralRequest: { auralId: AuralId } | null;
  canceledLampIds: readonly LampId[];
  /** By level, newest first. */
  lines: readonly AlertDef[];
  /** The lines that the last change added. */
  newLines: readonly AlertDef[];
  /** Warnings whose aural has not been silenced. */
  soundingWarnings: readonly AlertDef[];
}

export const SILENCE = { auralRequest: null, soundingWarnings: [] } as const;

export const EMPTY_PANEL: AlertPanelState = {
  ...SILENCE,
  lines: [],
  newLines: [],
  canceledLampIds: [],
};

/** The aurals of `lines`, highest priority first. */
export function listAurals(lines: readonly AlertDef[]): AuralId[] {
  return AURALS_BY_PRIORITY.filter((auralId) =>
    lines.some((line) => line.aural === auralId)
  );
}

export function listLitLampIds(
  lines: readonly AlertDef[],
  canceledLampIds: readonly LampId[] = []
): LampId[] {
  return LAMP_IDS.filter(
    (lampId) =>
      !canceledLampIds.includes(lampId) &&
      lines.some((line) => line.level === LAMP_LEVELS[lampId])
  );
}

function selectAuralRequest(
  previous: AlertPanelState,
  audibleLines: readonly AlertDef[]
): AlertPanelState["auralRequest"] {
  const [auralId] = listAurals(audibleLines);
  const previousAuralId = previous.auralRequest?.auralId;
  if (!auralId) {
    // The beeper stops by itself.
    return previousAuralId === "beeper" ? previous.auralRequest : null;
  }
  const isAlreadyRepeating =
    auralId === previousAuralId && auralId !== "beeper";
  return isAlreadyRepeating ? previous.auralRequest : { auralId };
}

/** The panel after the aircraft's alerts have changed to `alerts`. */
export function reduceAlertState(
  previous: AlertPanelState,
  alerts: readonly AlertDef[]
): AlertPanelState {
  const newLines = alerts.filter((alert) => !previous.lines.includes(alert));
  const remainingLines = previous.lines.filter((line) => alerts.includes(line));
  const relitLampIds = listLitLampIds(newLines);
  const audibleLines = [
    ...newLines,
    ...previous.soundingWarnings.filter((line) => alerts.includes(line)),
  ];
  return {
    newLines,
    lines: sortByLevel([...newLines, ...remainingLines]),
    // A cancellation ends with a new line of its level, or with the last one.
    canceledLampIds: listLitLampIds(remainingLines).filter(
      (lampId) =>
        previous.canceledLampIds.includes(lampId) &&
        !relitLampIds.includes(lampId)
    ),
    soundingWarnings: audibleLines.filter((line) => line.level === "warning"),
    auralRequest: selectAuralRequest(previous, audibleLines),
  };
}

/** The panel after a tap on a lamp, which also silences the aural of that lamp's level. */
export function reduceLampCancellation(
  previous: AlertPanelState,
  lampId: LampId
): AlertPanelState {
  const soundingLampId: LampId =
    previous.soundingWarnings.length > 0 ? "masterWarning" : "masterCaution";
  return {
    ...previous,
    ...(lampId === soundingLampId && SILENCE),
    canceledLampIds: [...new Set([...previous.canceledLampIds, lampId])],
  };
}
