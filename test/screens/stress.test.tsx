import { router } from "expo-router";
import { aircraft } from "@/data/aircraft";
import { launchApp } from "@/test/support/appLifecycle";
import { runNavigation } from "@/test/support/screenActions";
import { getHeading, listDrawnElements } from "@/test/support/screenQueries";

jest.unmock("react-native-svg");

const FAILABLE_COMPONENTS = aircraft.content.components.filter(
  ({ failable }) => failable
);

describe("with everything failed", () => {
  beforeEach(() =>
    launchApp({
      url: "/cards",
      failedIds: FAILABLE_COMPONENTS.map(({ id }) => id),
    })
  );

  it("draws every card with its own failable parts set", async () => {
    for (const card of aircraft.content.cards) {
      await runNavigation(() => router.replace(`/card/${card.id}`));
      const setIds = listDrawnElements()
        .filter(({ appearance }) => ["failed", "selected"].includes(appearance))
        .map(({ element }) => element.componentId);
      const partIds = FAILABLE_COMPONENTS.filter(
        ({ cardId, role }) => cardId === card.id && role === "part"
      ).map(({ id }) => id);
      expect(setIds).toEqual(expect.arrayContaining(partIds));
    }
  });

  it("opens every sheet", async () => {
    const sheets = [
      ["/consequences", "What is left"],
      ["/eicas", "EICAS unavailable"],
      ["/cards", "Cards"],
      ["/part/navigation.eicas", "Why"],
      ["/part/hydraulic.system.center", "Why"],
      ...aircraft.content.cards.map(({ id, title }) => [`/parts/${id}`, title]),
    ];
    for (const [url, title] of sheets) {
      await runNavigation(() => router.replace(url));
      expect(getHeading(title)).toBeOnTheScreen();
    }
  });
});
