// @types/papaparse would add Node's globals to the phone and the dashboard.
declare module 'papaparse' {
  interface UnparseConfig {
    newline: string;
    escapeFormulae: RegExp;
    /** By column index, whether to quote also the values that RFC 4180 does not require it for. */
    quotes: boolean[];
  }
  const papaparse: { unparse(rows: unknown[][], config: UnparseConfig): string };
  export default papaparse;
}
