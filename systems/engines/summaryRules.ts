import type { SummaryRule } from "@/types/content";

export const summaryRules: SummaryRule[] = [];
