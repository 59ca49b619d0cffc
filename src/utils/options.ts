/** One choice of a chip row, a segmented control or a picker. */
export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
};

/** Returns one option for each key of `labelsByValue`, in its order. */
export function buildOptions<Value extends string>(
  labelsByValue: Record<Value, { label: string }>,
): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map((value) => ({
    value,
    label: labelsByValue[value].label,
  }));
}
