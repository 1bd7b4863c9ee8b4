import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { Colors, StatusColors } from "@/constants/colors";

interface Palette {
  backup: string;
  failed: string;
  normal: string;
}

const MONOCHROME: Palette = { normal: "#fff", failed: "#fff", backup: "#fff" };

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${Colors.elevated}"/><stop offset="1" stop-color="${Colors.background}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;

/** Two generators over two buses. The left one has failed, and the tie feeds its bus. */
function createLogo(
  { normal, failed, backup }: Palette,
  scale: number
): string {
  return `
    <g transform="scale(${scale})" fill="none" stroke-width="40" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="${failed}"><circle cx="-185" cy="-175" r="118"/><path d="M-225,-215 l80,80 m0,-80 l-80,80"/></g>
      <path stroke="${backup}" d="M185,75 H-185 V250"/>
      <g stroke="${normal}"><circle cx="185" cy="-175" r="118"/><path d="M125,-175 q30,-66 60,0 t60,0 M185,-55 V250"/></g>
      <circle cx="185" cy="75" r="46" fill="${normal}"/>
      <rect x="-323" y="225" width="276" height="84" rx="26" fill="${backup}"/>
      <rect x="47" y="225" width="276" height="84" rx="26" fill="${normal}"/>
    </g>`;
}

// Android masks an adaptive icon to the central circle of 61% of its width.
const ADAPTIVE_SCALE = 0.66;

const ICONS = {
  icon: BACKGROUND + createLogo(StatusColors, 1.05),
  "adaptive-icon": createLogo(StatusColors, ADAPTIVE_SCALE),
  "monochrome-icon": createLogo(MONOCHROME, ADAPTIVE_SCALE),
};

for (const [fileName, markup] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${markup}</svg>`;
  writeFileSync(
    `assets/images/${fileName}.png`,
    new Resvg(svg).render().asPng()
  );
}
