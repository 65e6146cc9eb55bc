/** Returns the fields of values that are not strictly equal to those of initialValues. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
