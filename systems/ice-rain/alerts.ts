import type { AlertDefinition } from "@/systems/shared/defineSystem";

export const alerts: AlertDefinition[] = [];
