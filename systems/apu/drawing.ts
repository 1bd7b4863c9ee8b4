import type { ElementDefinition } from "@/systems/shared/defineSystem";

export const drawing: ElementDefinition[] = [];
