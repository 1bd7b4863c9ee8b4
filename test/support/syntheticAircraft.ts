import { compileAircraft } from "@/simulation/compileAircraft";
import { defineSystem } from "@/systems/shared/defineSystem";

/** One card of content. `componentById` maps each id to the fields that differ from a failable root part. */
export function createContent(componentById, tables = {}) {
  const { card, ...systemTables } = defineSystem({
    id: "synthetic",
    title: "Synthetic",
    order: 1,
    glossary: {},
    components: Object.entries(componentById).map(([id, fields]) => ({
      id,
      name: id,
      description: id,
      sourceCitation: "",
      ...fields,
    })),
    alerts: [],
    effects: [],
    summaryRules: [],
    openPoints: [],
    drawing: [],
    ...tables,
  });
  return { ...systemTables, cards: [card], alertingCondition: {} };
}

export function createAircraft(componentById, tables = {}) {
  return compileAircraft(createContent(componentById, tables));
}
