import type { OpenPointDefinition } from "@/systems/shared/defineSystem";

export const openPoints: OpenPointDefinition[] = [];
