import {normalizeSearchText} from './search';

const MAX_MATCH_COUNT = 8;
const PRESELECTION_WINDOW_MS = 60 * 60 * 1000;

interface MatchableContact {
  name: string;
  lastSharedAt: string | null;
}

function buildNameKey(name: string): string {
  return normalizeSearchText(name).trim().replace(/\s+/g, ' ');
}

export function isSameName(firstName: string, secondName: string): boolean {
  return buildNameKey(firstName) === buildNameKey(secondName);
}

/**
 * The contacts in which a word starts with `typedName`: equal names first, otherwise in the order
 * of `contacts`. The keyboards do the same, as `test/vectors/contactMatching.json` checks.
 */
export function matchContacts<Contact extends MatchableContact>(
  contacts: Contact[],
  typedName: string,
): Contact[] {
  const typedKey = buildNameKey(typedName);
  if (typedKey === '') {
    return [];
  }
  const matches = contacts.filter(({name}) => ` ${buildNameKey(name)}`.includes(` ${typedKey}`));
  return [
    ...matches.filter(({name}) => isSameName(name, typedName)),
    ...matches.filter(({name}) => !isSameName(name, typedName)),
  ].slice(0, MAX_MATCH_COUNT);
}

function getLastShareTime({lastSharedAt}: MatchableContact): number {
  return lastSharedAt ? Date.parse(lastSharedAt) : 0;
}

/** The contact last sent to, if that was within the hour and `typedName` is their name. */
export function findPreselectedContact<Contact extends MatchableContact>(
  contacts: Contact[],
  typedName: string,
  now: number,
): Contact | undefined {
  const latestTime = Math.max(...contacts.map(getLastShareTime));
  const latestContact = contacts.find(contact => getLastShareTime(contact) === latestTime);
  const isRecent = now - latestTime < PRESELECTION_WINDOW_MS;
  return latestContact && isRecent && isSameName(latestContact.name, typedName)
    ? latestContact
    : undefined;
}
