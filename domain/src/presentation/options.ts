export interface Option<Value> {
  value: Value;
  label: string;
}

/** The choices of a select or a radio group, in the order of `labelsByValue`. */
export function createOptions<Value extends string>(
  labelsByValue: Record<Value, string>,
): Option<Value>[] {
  const values = Object.keys(labelsByValue) as Value[];
  return values.map(value => ({ value, label: labelsByValue[value] }));
}
