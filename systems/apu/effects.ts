import type { EffectDefinition } from "@/systems/shared/defineSystem";

export const effects: EffectDefinition[] = [];
