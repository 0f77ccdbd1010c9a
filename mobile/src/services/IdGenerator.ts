/** Both methods use a cryptographically secure source. */
export interface IdGenerator {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
}
