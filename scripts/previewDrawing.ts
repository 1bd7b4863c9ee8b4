import { mkdirSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { createElement, type ReactElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { Colors } from "@/constants/colors";
import { FontFamily } from "@/constants/fonts";
import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { getCard } from "@/simulation/lookup";
import type { SystemCard } from "@/types/content";
import { getElementPrimitives } from "@/utils/schematic/elementPrimitives";
import { listBadgePaths, listLayers } from "@/utils/schematic/paintOrder";
import type { Primitives } from "@/utils/schematic/primitives";
import { getFontPath } from "./support/fonts";
import { runCommand } from "./support/runCommand";

const USAGE = "Usage: npm run preview -- <card-id> [normal | <id>,<id>,...]...";
const OUTPUT_DIRECTORY = "screenshots/drawings";
const MARGIN = 10;
const ZOOM = 2;

function createSvgElements({ paths, texts }: Primitives): ReactElement[] {
  return [
    ...paths.map((path) => createElement("path", path)),
    ...texts.map(({ text, fontFamily, ...attributes }) =>
      createElement(
        "text",
        {
          ...attributes,
          fontWeight: fontFamily === FontFamily.medium ? 500 : 600,
        },
        text
      )
    ),
  ];
}

function renderPanel(
  card: SystemCard,
  failedIds: string[],
  left: number
): ReactElement {
  const visibleElements = listLayers(
    card,
    evaluateAircraft(aircraft, failedIds)
  ).flat();
  const primitives = visibleElements.map(({ element, appearance }) =>
    getElementPrimitives(element, appearance)
  );
  const badges = { paths: listBadgePaths(visibleElements), texts: [] };
  return createElement(
    "g",
    {
      transform: `translate(${left} ${MARGIN})`,
      fill: "none",
      strokeLinecap: "round",
      strokeLinejoin: "round",
    },
    createElement(
      "svg",
      { width: card.viewBox.w, height: card.viewBox.h },
      ...[...primitives, badges].flatMap(createSvgElements)
    )
  );
}

runCommand(() => {
  const [cardId, ...failureArguments] = process.argv.slice(2);
  if (!cardId) {
    throw new Error(USAGE);
  }
  const card = getCard(aircraft, cardId);
  const panelWidth = card.viewBox.w + 2 * MARGIN;
  const panels = (
    failureArguments.length > 0 ? failureArguments : ["normal"]
  ).map((argument, index) =>
    renderPanel(
      card,
      argument === "normal" ? [] : argument.split(","),
      index * panelWidth + MARGIN
    )
  );
  const size = {
    width: panels.length * panelWidth,
    height: card.viewBox.h + 2 * MARGIN,
  };
  const svg = createElement(
    "svg",
    {
      xmlns: "http://www.w3.org/2000/svg",
      fontFamily: "IBM Plex Sans",
      ...size,
    },
    ...panels
  );
  const renderer = new Resvg(renderToStaticMarkup(svg), {
    background: Colors.background,
    fitTo: { mode: "zoom", value: ZOOM },
    font: {
      loadSystemFonts: false,
      fontFiles: [FontFamily.medium, FontFamily.semibold].map(getFontPath),
    },
  });
  const outputPath = `${OUTPUT_DIRECTORY}/${cardId}.png`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
  return outputPath;
});
