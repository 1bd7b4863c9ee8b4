import { screen, within } from "@testing-library/react-native";
import { SchematicElement } from "@/components/schematic/SchematicElement";
import { Section } from "@/components/ui/Section";
import { scenarios } from "@/data/scenarios/scenarios";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

export function getHeading(name) {
  return screen.getByRole("header", { name });
}

/** Queries scoped to the section under the heading `title`. */
export function getSection(title) {
  let element = getHeading(title);
  while (element.type !== Section) {
    element = element.parent;
  }
  return within(element);
}

export function listLabels(elements) {
  return elements.map(({ props }) => props.accessibilityLabel);
}

export function listTileLabels() {
  return listLabels(screen.getAllByTestId("system-tile"));
}

export function listLitLamps() {
  return listLabels(screen.queryAllByLabelText(/^MASTER \w+, lit$/)).map(
    (label) => label.replace(", lit", "")
  );
}

/** The texts in the EICAS field, top to bottom. */
export function listEicasTexts() {
  const field = screen.queryByLabelText(/^EICAS\. /);
  const texts = field ? within(field).getAllByText(/\w/) : [];
  return texts.map(({ props }) => props.children);
}

export function getQuestionScenario() {
  const texts = screen.getAllByText(/\w/).map(({ props }) => props.children);
  return scenarios.find(({ question }) => texts.includes(question));
}

/** The `element` and `appearance` of everything in the drawing. */
export function listDrawnElements() {
  return screen
    .getByTestId("drawing")
    .findAllByType(SchematicElement.type)
    .map(({ props }) => props);
}

/** The distinct appearances of the shapes of `componentId`. */
export function listAppearances(componentId) {
  const shapes = listDrawnElements().filter(
    ({ element }) =>
      element.kind === "shape" && element.componentId === componentId
  );
  return [...new Set(shapes.map(({ appearance }) => appearance))];
}

/** The area of the drawing that is in view, in viewBox units. */
export function getVisibleArea() {
  const [left, top, width, height] = screen
    .getByTestId("sharp-layer")
    .findAll(({ props }) => props.viewBox)[0]
    .props.viewBox.split(" ")
    .map(Number);
  return { left, top, width, height };
}
