import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { isSupplyActive } from "@/simulation/componentStates";
import { getCard, getComponent } from "@/simulation/lookup";
import { listSourceIds } from "@/simulation/references";
import { getStatusLabel } from "@/simulation/statusLabels";
import type { Source, SourceGroup } from "@/types/component";
import { getPartIcon, type LinkedPartProps } from "./partProps";

function isGroup(source: Source): source is SourceGroup {
  return typeof source !== "string" && "sources" in source;
}

function isIntactOnly(source: Source): boolean {
  return isGroup(source)
    ? source.sources.every(isIntactOnly)
    : typeof source !== "string";
}

/** A fallback made only of `notFailed` entries restates an earlier source to cut a loop, so it is left out. */
function listShownSources({ sources, sourceLogic }: SourceGroup): Source[] {
  return sources.filter(
    (source) => !(sourceLogic === "priority" && isIntactOnly(source))
  );
}

function getGroupTitle({
  sources,
  sourceLogic,
  minimumCount,
}: SourceGroup): string {
  if (sources.length === 1) {
    return "Needs";
  }
  if (sourceLogic === "any") {
    return minimumCount
      ? `Needs at least ${minimumCount} of`
      : "Needs any one of";
  }
  return sourceLogic === "all" ? "Needs all of" : "Needs one, in this order";
}

interface SourceRowProps extends LinkedPartProps {
  isAlternative: boolean;
  source: Exclude<Source, SourceGroup>;
}

function SourceRow({
  source,
  isAlternative,
  component,
  state,
  onOpenPart,
}: SourceRowProps): ReactNode {
  const [sourceId] = listSourceIds([source]);
  const { name, cardId } = getComponent(aircraft, sourceId);
  const isInUse =
    isAlternative &&
    isSupplyActive(state, { sourceId, targetId: component.id });
  const notes = [
    getStatusLabel(aircraft, state, sourceId),
    typeof source === "string" ? isInUse && "In use" : "Must not be failed",
    cardId !== component.cardId && getCard(aircraft, cardId).shortTitle,
  ];
  return (
    <ListRow
      detail={notes.filter(Boolean).join(" · ")}
      icon={getPartIcon(state, sourceId)}
      onPress={() => onOpenPart(sourceId)}
      text={name}
    />
  );
}

/** The sources in `group`, with each nested group as a section of its own. */
export function SourceSection({
  group,
  ...partProps
}: LinkedPartProps & { group: SourceGroup }): ReactNode {
  const { sources, sourceLogic } = group;
  if (sources.length === 1 && isGroup(sources[0])) {
    return <SourceSection {...partProps} group={sources[0]} />;
  }
  return (
    <ListSection title={getGroupTitle(group)}>
      {listShownSources(group).map((source) => {
        const key = JSON.stringify(source);
        return isGroup(source) ? (
          <View key={key} style={styles.nestedGroup}>
            <SourceSection {...partProps} group={source} />
          </View>
        ) : (
          <SourceRow
            {...partProps}
            isAlternative={sourceLogic !== "all"}
            key={key}
            source={source}
          />
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  nestedGroup: {
    paddingLeft: Spacing.md,
    paddingRight: Spacing.sm,
    paddingBottom: Spacing.sm,
    borderTopWidth: 1,
    borderColor: Colors.border,
  },
});
