/** Returns `value`, which earlier validation has guaranteed to be present. */
export function requireValue<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  if (value === null || value === undefined) {
    throw new Error(`${name} must be present, got ${value}`);
  }
  return value;
}
