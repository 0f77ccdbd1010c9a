export function toColumnName(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** A select list that returns the columns of `tableName` under their camelCase `propertyNames`. */
export function selectProperties(tableName: string, propertyNames: readonly string[]): string {
  return propertyNames.map(name => `${tableName}.${toColumnName(name)} AS "${name}"`).join(', ');
}

/** An expression for the ISO 8601 text of the timestamp `column`. Each connection's time zone is UTC. */
export function formatTimestamp(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A JSON array of `propertyNames` of each object, keyed by column name. */
export function serializeColumns<Name extends string>(
  objects: readonly Record<Name, unknown>[],
  propertyNames: readonly Name[],
): string {
  const columns = propertyNames.map(name => [toColumnName(name), name] as const);
  return JSON.stringify(
    objects.map(object =>
      Object.fromEntries(columns.map(([column, name]) => [column, object[name]])),
    ),
  );
}
