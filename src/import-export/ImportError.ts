/** Thrown for a file that cannot be imported. Users see `message`, which names the cause. */
export class ImportError extends Error {
  override name = 'ImportError';
}

/** Thrown for a project file whose `schemaVersion` is above `SCHEMA_VERSION`. */
export class NewerSchemaError extends ImportError {
  override name = 'NewerSchemaError';
}

/** Thrown for bytes that are not valid UTF-8. */
export class TextEncodingError extends ImportError {
  override name = 'TextEncodingError';
}
