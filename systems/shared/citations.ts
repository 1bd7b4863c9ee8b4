export const TRAINING_MATERIAL = "From published training material";
export const NOT_CONFIRMED = "Not confirmed in the manual";

export function citeManual(section: string): string {
  return `FCOM ${section}`;
}

export function citePreliminaryManual(section: string): string {
  return `FCOM ${section}, preliminary edition`;
}
