import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useGetContactPagesInfiniteQuery} from '../../services/contacts/contacts.api';
import type {ContactSummary} from '../../services/generated/api';
import {contactUsed, selectRecentContacts} from '../../services/suggestions/suggestions.slice';
import {findPreselectedContact, isSameName, matchContacts} from '../../utils/contactMatching';

const EMPTY_NAME_CONTACT_COUNT = 8;

export interface ContactChoice {
  name: string;
  /** Null for a new person, or without a name. */
  contact: ContactSummary | null;
  /** The contacts that match `name`, or the latest ones while it is empty. */
  options: ContactSummary[];
  /** Null chooses a new person with the typed name. */
  chooseContact(contact: ContactSummary | null): void;
  /** Call this when sending. A new person gets their ID here, so that offline shares can name them. */
  commitContactId(): string | undefined;
}

function removeDuplicates(contacts: ContactSummary[]): ContactSummary[] {
  const seenIds = new Set<string>();
  return contacts.filter(({id}) => !seenIds.has(id) && seenIds.add(id));
}

function buildContact(id: string, name: string): ContactSummary {
  return {id, name, label: null, lastSharedAt: null, createdAt: new Date().toISOString()};
}

/** Decides whom `typedName` means. The user's own choice holds until the name changes. */
export function useContactChoice(
  typedName: string,
  initialContactId?: string | null,
): ContactChoice {
  const dispatch = useAppDispatch();
  const name = typedName.trim();
  const recentContacts = useAppSelector(selectRecentContacts);
  const search = useNameSearch(name);
  const {data: searchResult} = useGetContactPagesInfiniteQuery(search ? {search} : skipToken);
  const [choice, setChoice] = useState<{name: string; contact: ContactSummary | null} | undefined>(
    () => (initialContactId ? {name, contact: buildContact(initialContactId, name)} : undefined),
  );

  const isChosen = choice !== undefined && isSameName(choice.name, name);
  const contacts = removeDuplicates([
    ...recentContacts,
    ...(searchResult?.pages[0]?.contacts ?? []),
  ]);
  const chosenContact = isChosen
    ? (contacts.find(({id}) => id === choice.contact?.id) ?? choice.contact)
    : findPreselectedContact(recentContacts, name, Date.now());
  const contact = chosenContact ?? null;
  const matches = name
    ? matchContacts(contacts, name)
    : removeDuplicates(recentContacts).slice(0, EMPTY_NAME_CONTACT_COUNT);

  return {
    name,
    contact,
    // The selected chip comes first, so that it is on the screen.
    options: removeDuplicates(contact ? [contact, ...matches] : matches),
    chooseContact: option => setChoice({name: option?.name ?? name, contact: option}),
    commitContactId() {
      if (!name) {
        return undefined;
      }
      const recipient = contact ?? buildContact(generateUuid(), name);
      dispatch(contactUsed({...recipient, lastSharedAt: new Date().toISOString()}));
      setChoice({name, contact: recipient});
      return recipient.id;
    },
  };
}
