import type { KeyValueBackend } from './key-value-backend';

/**
 * Roots and pages are JSON objects whose first field is the hash of all the text after it. Later
 * formats must keep this, or this version could not tell them from damage.
 */
const headOf = (hash: string) => `{"sha256":"${hash}",`;
const HEAD_LENGTH = headOf('').length + 64;

export async function withChecksum({ sha256 }: KeyValueBackend, objectJson: string) {
  const body = objectJson.slice(1);
  return headOf(await sha256(body)) + body;
}

/** The object as it was written, or undefined if even one bit differs. */
export async function parseChecked<Stored>(
  { sha256 }: KeyValueBackend,
  text: string | null | undefined,
) {
  const holds = text && text.startsWith(headOf(await sha256(text.slice(HEAD_LENGTH))));
  return holds ? (JSON.parse(text) as Stored) : undefined;
}
