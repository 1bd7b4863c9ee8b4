import { compileAircraft } from "@/simulation/compileAircraft";
import type { CompiledAircraft } from "@/types/simulation";
import { content } from "./content";

export const aircraft: CompiledAircraft = compileAircraft(content);
