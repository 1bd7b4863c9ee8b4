import type { ReactNode } from "react";
import { Grid } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Section";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import type { Scenario } from "@/types/content";
import { ScenarioTile } from "./ScenarioTile";

const MINIMUM_TILE_WIDTH = 370;

export function ScenarioGroup({
  title,
  scenarios,
}: {
  title: string;
  scenarios: readonly Scenario[];
}): ReactNode {
  const columnCount = useColumnCount(MINIMUM_TILE_WIDTH);
  const { hasLargeText } = useWindowLayout();
  return (
    <Section title={title}>
      <Grid columnCount={columnCount}>
        {scenarios.map((scenario) => (
          <ScenarioTile
            hasThumbnail={scenario.steps !== undefined && !hasLargeText}
            key={scenario.id}
            scenario={scenario}
          />
        ))}
      </Grid>
    </Section>
  );
}
