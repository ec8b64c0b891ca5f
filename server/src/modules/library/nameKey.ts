/** Category names and titles match regardless of case, spacing and the style of apostrophes. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ');
}
