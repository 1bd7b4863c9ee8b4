import { Children, type ComponentProps, type ReactNode } from "react";
import { Panel } from "./Panel";
import { Section } from "./Section";

/** A titled panel of rows. With no rows it renders nothing. */
export function ListSection({
  children,
  ...sectionProps
}: ComponentProps<typeof Section>): ReactNode {
  if (Children.count(children) === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <Panel>{children}</Panel>
    </Section>
  );
}
