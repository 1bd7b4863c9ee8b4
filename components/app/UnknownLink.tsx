import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { returnToGallery } from "@/utils/navigation";

export function UnknownLink({
  subject,
}: {
  subject: "card" | "part" | "page";
}): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        action={{ label: "Show all systems", onPress: returnToGallery }}
        iconName="compass-outline"
        message={`This link points to a ${subject} that Crosstie does not have. Your failures and progress are unchanged.`}
        title={`No such ${subject}`}
      />
    </ScrollScreen>
  );
}
