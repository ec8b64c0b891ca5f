import vectors from '../../test/vectors/contactMatching.json';
import {findPreselectedContact, matchContacts} from './contactMatching';

test.each(vectors.cases)('$description', ({typedName, now, expectedIds, expectedPreselectedId}) => {
  expect({
    ids: matchContacts(vectors.contacts, typedName).map(contact => contact.id),
    preselectedId: findPreselectedContact(vectors.contacts, typedName, Date.parse(now))?.id ?? null,
  }).toEqual({ids: expectedIds, preselectedId: expectedPreselectedId});
});

test('without contacts, nobody is preselected', () => {
  expect(findPreselectedContact([], 'Maria', Date.now())).toBeUndefined();
});
