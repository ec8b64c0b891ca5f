const MIN_LENGTH_FOR_HINTS = 6;

/** "ma•••z@example.com": enough to tell two members apart, but not to write to one. */
export function maskEmail(email: string): string {
  const separatorIndex = email.lastIndexOf('@');
  const localPart = email.slice(0, separatorIndex);
  const maskedPart =
    localPart.length >= MIN_LENGTH_FOR_HINTS
      ? `${localPart.slice(0, 2)}•••${localPart.slice(-1)}`
      : `${localPart.slice(0, 1)}•••`;
  return maskedPart + email.slice(separatorIndex);
}
