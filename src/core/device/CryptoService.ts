export interface CryptoService {
  /** Returns a version 4 UUID from a cryptographically secure generator. */
  createUuid(): string;
  computeSha256Hex(text: string): Promise<string>;
}
