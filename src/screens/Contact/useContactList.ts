import {usePagedList, type PagedList} from '../../hooks/usePagedList';
import {useGetContactPagesInfiniteQuery} from '../../services/contacts/contacts.api';
import type {Contact, ContactPage} from '../../services/generated/api';

const selectContacts = (page: ContactPage): Contact[] => page.contacts;

export function useContactList(search: string): PagedList<Contact> {
  return usePagedList(useGetContactPagesInfiniteQuery(search ? {search} : {}), selectContacts);
}
