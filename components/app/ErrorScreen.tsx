import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        action={{ label: "Try again", onPress: retry }}
        iconName="construct-outline"
        message="Crosstie could not draw this screen. Your failures and progress are safe."
        title="Something went wrong"
      />
      <ListSection title="Details">
        <ListRow text={error.message} />
      </ListSection>
    </ScrollScreen>
  );
}
