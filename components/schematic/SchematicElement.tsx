import { memo, type ReactNode } from "react";
import { Text } from "react-native-svg";
import { getElementPrimitives } from "@/utils/schematic/elementPrimitives";
import type { VisibleElement } from "@/utils/schematic/paintOrder";
import { renderPaths } from "./Canvas";

/** Memoized, so that a tap renders only the elements whose appearance changed. */
export const SchematicElement = memo(function SchematicElement({
  element,
  appearance,
}: VisibleElement): ReactNode {
  const { paths, texts } = getElementPrimitives(element, appearance);
  return (
    <>
      {renderPaths(paths)}
      {texts.map(({ text, ...attributes }) => (
        <Text key={attributes.y} {...attributes}>
          {text}
        </Text>
      ))}
    </>
  );
});
