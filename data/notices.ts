export interface Notice {
  text: string;
  title: string;
}

export const SHORT_DISCLAIMER =
  "A training aid, not for operational use. Your operator’s documentation takes precedence. Not affiliated with or endorsed by the aircraft manufacturer.";

export const DISCLAIMERS: readonly Notice[] = [
  {
    title: "Training aid only",
    text: "Crosstie is not for operational use. Your operator’s documentation takes precedence.",
  },
  {
    title: "Schematic and simplified",
    text: "The drawings are schematic and simplified. The airplane is in steady cruise, and the cards describe consequences, not checklists.",
  },
  {
    title: "Independent",
    text: "Crosstie is not affiliated with or endorsed by the aircraft manufacturer.",
  },
];

export const ABOUT_NOTICES: readonly Notice[] = [
  { title: "Airplane", text: "787-9 with GEnx-1B engines." },
  {
    title: "What the content rests on",
    text: "AI models compiled it from public material: parts of the 787-8 operations manual of 2010 and a preliminary edition, pilots’ study notes, question banks and investigation reports. The manual’s EICAS message tables were not available.",
  },
  {
    title: "Not reviewed",
    text: "No type-rated pilot has reviewed it. Each part names its source, and assumptions are marked.",
  },
  {
    title: "Sounds",
    text: "The aural alerts are synthesized and only representative. They are not recordings of the airplane.",
  },
];

export const PRIVACY_NOTICES: readonly Notice[] = [
  {
    title: "Nothing leaves this device",
    text: "Crosstie has no account and no tracking, asks for no permission and makes no network calls. Your failures and progress are stored only here.",
  },
];
