import type { ReactNode } from "react";
import { UnknownLink } from "@/components/app/UnknownLink";

export default function NotFoundRoute(): ReactNode {
  return <UnknownLink subject="page" />;
}
