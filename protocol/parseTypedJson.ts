import type { Schema } from 'yup';

/** For each `type` of `Message`, the schema of its other fields. */
export type MessageSchemas<Message extends { type: string }> = {
  [Type in Message['type']]: Schema<Omit<Extract<Message, { type: Type }>, 'type'>>;
};

/** Returns null unless `text` is a JSON object that is valid for the schema that its `type` names. */
export function parseTypedJson<Message extends { type: string }>(
  text: string,
  schemas: MessageSchemas<Message>,
): Message | null {
  try {
    const value = JSON.parse(text) as Message | null;
    const [, schema] = Object.entries<Schema>(schemas).find(([type]) => type === value?.type) ?? [];
    return schema?.isValidSync(value, { strict: true }) ? value : null;
  } catch {
    return null;
  }
}
