declare module 'bcrypt-pbkdf' {
  export const HASHSIZE: number;

  /** One round of bcrypt_pbkdf. Takes two SHA-512 digests and writes HASHSIZE bytes to `output`. */
  export function hash(
    passphraseDigest: Uint8Array,
    saltDigest: Uint8Array,
    output: Uint8Array,
  ): void;
}
