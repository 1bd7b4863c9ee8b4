import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { Colors } from "@/constants/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  color?: string;
  name: IconName;
  size?: number;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({
  name,
  color = Colors.text,
  size = 20,
}: IconProps): ReactNode {
  return <Ionicons aria-hidden color={color} name={name} size={size} />;
}
