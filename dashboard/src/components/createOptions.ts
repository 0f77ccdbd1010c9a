export function createOptions(
  labelsByValue: Record<string, string>,
): { value: string; label: string }[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
