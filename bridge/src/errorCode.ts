/** Returns the code of a system error, such as "ENOENT". */
export function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}
