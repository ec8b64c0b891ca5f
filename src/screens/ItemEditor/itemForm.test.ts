import {changeItemType, createEmptyVersion, createNewItemValues} from './itemForm';

const values = createNewItemValues('category-1');

test("changing the type drops a script's empty version and default recipient title", () => {
  expect(changeItemType(values, 'video')).toMatchObject({versions: [], recipientTitle: ''});
});

test('changing the type keeps typed text', () => {
  const typed = {recipientTitle: 'For you', versions: [{label: 'Short', body: 'Hi'}]};
  expect(changeItemType({...values, ...typed}, 'link')).toMatchObject(typed);
});

test("changing the type drops the other type's file", () => {
  const file = {uri: 'file:///cache/a', name: 'a.mp4', size: 1};
  expect(changeItemType({...values, type: 'video', file}, 'pdf').file).toBeNull();
});

test("a new version's label differs from the remaining ones", () => {
  expect(createEmptyVersion([{label: 'Version 2', body: 'Hi'}]).label).toBe('Version 3');
});

describe('a guide that becomes a script', () => {
  const guide = {...changeItemType(values, 'guide'), guideBody: '## Steps'};

  test('has its text as the message', () => {
    expect(changeItemType(guide, 'script').versions).toMatchObject([{body: '## Steps'}]);
  });

  test('has its text once after changing back', () => {
    expect(changeItemType(changeItemType(guide, 'script'), 'guide')).toEqual(guide);
  });
});
