/** Returns the entries of `values` that differ from `initialValues`, for a partial update. */
export function getChangedValues<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(initialValues[name as keyof Values]),
    ),
  ) as Partial<Values>;
}
