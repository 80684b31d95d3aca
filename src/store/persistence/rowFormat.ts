// Every row has redux-persist's layout: a JSON object whose values are JSON strings, with the
// format version in the `_persist` field.
import { dequal } from "dequal/lite";
import * as v from "valibot";
import type { FieldSchemas } from "./schemas";

export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

interface DecodedRow<Row> {
  /** The valid fields. A field that is absent from the row is absent here too. */
  fields: Partial<Row>;
  /** True when `fields` lacks content that the row holds. */
  hasInvalidContent: boolean;
}

const jsonSchema = v.pipe(v.string(), v.parseJson());
const rowSchema = v.pipe(jsonSchema, v.record(v.string(), v.unknown()));
const headerSchema = v.pipe(jsonSchema, v.object({ version: v.number() }));

export function encodeRow(fields: object): string {
  const row = { ...fields, _persist: { version: FORMAT_VERSION } };
  const encodedEntries = Object.entries(row).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(encodedEntries));
}

/** @throws NewerFormatError when the row's version exceeds `FORMAT_VERSION`. */
export function decodeRow<Row>(
  text: string,
  schemas: FieldSchemas<Row>,
): DecodedRow<Row> {
  const row = v.safeParse(rowSchema, text);
  if (!row.success) return { fields: {}, hasInvalidContent: true };

  const header = v.safeParse(headerSchema, row.output._persist);
  if (header.success && header.output.version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format version ${header.output.version} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }

  const fields: Partial<Row> = {};
  let hasInvalidContent = !header.success;
  for (const name in schemas) {
    const schema = schemas[name];
    const fieldText = row.output[name];
    if (schema === undefined || fieldText === undefined) continue;

    const json = v.safeParse(jsonSchema, fieldText);
    const field = v.safeParse(schema, json.output);
    if (field.success) fields[name] = field.output;
    // A collection schema drops invalid items without failing, so compare its output with its input.
    if (!field.success || !dequal(field.output, json.output)) {
      hasInvalidContent = true;
    }
  }
  return { fields, hasInvalidContent };
}
