import {
  type GenericSchema,
  number,
  object,
  optional,
  parseJson,
  pipe,
  safeParse,
  string,
  unknown,
} from "valibot";

const STORAGE_VERSION = 1;

const EnvelopeSchema = pipe(
  string(),
  parseJson(),
  object({ version: number(), state: optional(unknown()) })
);

type ParseResult<State> =
  | { status: "valid"; state: State }
  | { status: "missing" | "invalid" | "newer-version" };

export function parseStoredRecord<State>(
  text: string | null,
  schema: GenericSchema<unknown, State>
): ParseResult<State> {
  if (text === null) {
    return { status: "missing" };
  }
  const envelope = safeParse(EnvelopeSchema, text);
  if (!envelope.success || envelope.output.version < STORAGE_VERSION) {
    return { status: "invalid" };
  }
  if (envelope.output.version > STORAGE_VERSION) {
    return { status: "newer-version" };
  }
  const state = safeParse(schema, envelope.output.state);
  return state.success
    ? { status: "valid", state: state.output }
    : { status: "invalid" };
}

export function serializeRecord(state: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, state });
}
