import type { ReactNode } from "react";
import licenseParagraphs from "@/assets/font-license.json";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";

export default function FontLicenseRoute(): ReactNode {
  return (
    <Sheet title="IBM Plex Sans">
      {licenseParagraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Sheet>
  );
}
