/** A refusal whose message names the cause for the person who imports the file. */
export class DataFileError extends Error {
  override readonly name = 'DataFileError';
  /** The options that can resolve it. */
  readonly optionNames: readonly string[];

  constructor(message: string, optionNames: readonly string[] = []) {
    super(message);
    this.optionNames = optionNames;
  }
}
