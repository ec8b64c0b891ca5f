import {generateRandomString} from '../../crypto.ts';

/** A–Z and 2–9, without the look-alikes I and O. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const LENGTH = 6;
const PATTERN = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`, 'i');

export function generateJoinCode(): string {
  return generateRandomString(ALPHABET, LENGTH);
}

/** Accepts spaces, dashes and lower case. Returns undefined if `text` cannot be a join code. */
export function parseJoinCode(text: string): string | undefined {
  const code = text.replace(/[\s\p{Dash}]/gu, '');
  return PATTERN.test(code) ? code.toUpperCase() : undefined;
}
