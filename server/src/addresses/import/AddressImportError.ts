import type { AddressImportOptions } from '@aftermark/domain';

/** A refusal whose message names the cause for the person who imports the file. */
export class AddressImportError extends Error {
  override readonly name = 'AddressImportError';
  /** The options that can resolve it. */
  readonly optionNames: readonly (keyof AddressImportOptions)[];

  constructor(message: string, optionNames: readonly (keyof AddressImportOptions)[] = []) {
    super(message);
    this.optionNames = optionNames;
  }
}
