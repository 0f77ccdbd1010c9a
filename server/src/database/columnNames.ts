export function toColumnName(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** A select list that returns the columns of `tableName` under their camelCase `propertyNames`. */
export function selectProperties(tableName: string, propertyNames: readonly string[]): string {
  return propertyNames.map(name => `${tableName}.${toColumnName(name)} AS "${name}"`).join(', ');
}
