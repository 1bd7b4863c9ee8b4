import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UnknownLink } from "@/components/app/UnknownLink";
import { PartInfoSheet } from "@/components/parts/PartInfoSheet";
import { aircraft } from "@/data/aircraft";
import { findComponent } from "@/simulation/lookup";

export default function PartInfoRoute(): ReactNode {
  const { componentId } = useLocalSearchParams<{ componentId: string }>();
  return findComponent(aircraft, componentId) ? (
    <PartInfoSheet initialId={componentId} key={componentId} />
  ) : (
    <UnknownLink subject="part" />
  );
}
