import { sha256 as inScript } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const MAX_BYTES_PER_CHARACTER = 3;
const encoder = new TextEncoder();
/** Reused, since a new one for each page would cost more than the hash. `digest` copies it at once. */
let buffer = new Uint8Array();

export async function sha256(text: string) {
  const room = text.length * MAX_BYTES_PER_CHARACTER;
  if (buffer.length < room) buffer = new Uint8Array(room);
  const bytes = buffer.subarray(0, encoder.encodeInto(text, buffer).written);
  // Plain http has no `crypto.subtle`.
  if (!crypto.subtle) return bytesToHex(inScript(bytes));
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
