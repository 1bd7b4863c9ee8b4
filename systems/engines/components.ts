import type { ComponentDefinition } from "@/systems/shared/defineSystem";

export const components: ComponentDefinition[] = [];
