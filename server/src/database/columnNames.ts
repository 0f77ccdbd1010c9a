export function toColumnName(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function toPropertyName(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

/** A select list that returns the columns of `tableName` under their camelCase `propertyNames`. */
export function selectProperties(tableName: string, propertyNames: readonly string[]): string {
  return propertyNames.map(name => `${tableName}.${toColumnName(name)} AS "${name}"`).join(', ');
}

/** An expression for the ISO 8601 text of the timestamp `column`. Each connection's time zone is UTC. */
export function formatTimestamp(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A JSON array of `propertyNames` of each row, keyed by column name, without the null values. */
export function serializeColumns<Row, Name extends string = keyof Row & string>(
  rows: readonly Row[],
  propertyNames: readonly NoInfer<Name>[],
  getValue = (row: Row, name: Name): unknown => (row as Record<Name, unknown>)[name],
): string {
  const columns = propertyNames.map(name => [toColumnName(name), name] as const);
  // Copies of one object share a shape, which saves a third of this function's time.
  const emptyObject = Object.fromEntries<unknown>(columns.map(([column]) => [column, undefined]));
  return JSON.stringify(
    rows.map(row => {
      const object = { ...emptyObject };
      for (const [column, name] of columns) {
        const value = getValue(row, name);
        if (value !== null) object[column] = value;
      }
      return object;
    }),
  );
}
