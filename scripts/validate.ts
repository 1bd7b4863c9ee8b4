import { content } from "@/data/content";
import { scenarios } from "@/data/scenarios/scenarios";
import { validateContent } from "@/simulation/validateContent";
import { measureText } from "./support/fonts";
import { runCommand } from "./support/runCommand";

runCommand(() => {
  const problems = validateContent(content, scenarios, measureText);
  if (problems.length > 0) {
    throw new Error(problems.join("\n"));
  }
  const { cards, components, alerts } = content;
  return `Content is valid: ${cards.length} cards, ${components.length} components, ${alerts.length} EICAS lines, ${scenarios.length} scenarios.`;
});
