import {createHmac, hash, randomBytes, randomInt} from 'node:crypto';

export function generateRandomString(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateToken(byteCount: number): string {
  return randomBytes(byteCount).toString('base64url');
}

/** Hashes a high-entropy token. Use `computeHmac` for values that can be enumerated. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function computeHmac(secretKey: string, value: string): string {
  return createHmac('sha256', secretKey).update(value).digest('base64url');
}
