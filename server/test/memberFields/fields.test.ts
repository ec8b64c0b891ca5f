import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {createItem, createShare, createTeam} from '../support/factories.ts';
import {createField, listFields, putFieldValue} from '../support/memberFields.ts';

let leader, member;

beforeEach(async () => {
  ({leader, member} = await createTeam());
});

function postField(body) {
  return leader.client.post('/team/member-fields').send({kind: 'link', ...body});
}

function renameField(field, name) {
  return leader.client.patch(`/team/member-fields/${field.id}`).send({name});
}

function deleteField(field) {
  return leader.client.delete(`/team/member-fields/${field.id}`);
}

describe('defining a field', () => {
  test.each([
    ['Shop link', '{shop_link}'],
    ['Código de envío!', '{codigo_de_envio}'],
    ['2nd shop', '{field_2nd_shop}'],
    ['Ссылка', '{field}'],
  ])('%j gets the placeholder %s', async (name, placeholder) => {
    expect(await createField(leader, name)).toMatchObject({name, placeholder, value: null});
  });

  test.each(['shop-LINK', 'First name', 'My name'])('the name %j is taken', async name => {
    await createField(leader);
    expect((await postField({name}).expect(409)).body.code).toBe('member_field_name_taken');
  });

  test('simultaneous requests stop at the limit', async () => {
    await Promise.all(Array.from({length: 8}, (_, index) => postField({name: `Link ${index}`})));
    expect(await listFields(member)).toHaveLength(limits.memberFieldsPerTeam);
  });

  test('a retry leaves one field, as it was last sent', async () => {
    const id = randomUUID();
    await postField({id, name: 'Shop link'}).expect(201);
    await postField({id, name: 'Shop link'}).expect(201);
    await postField({id, name: 'Code', kind: 'text'}).expect(201);
    expect(await listFields(member)).toMatchObject([{name: 'Code', kind: 'text'}]);
  });
});

describe('renaming a field', () => {
  test('keeps its uses working', async () => {
    const field = await createField(leader);
    const item = await createItem(leader, {versions: [{label: 'A', body: 'See {shop_link}'}]});
    await putFieldValue(member, field, 'maya.example/shop').expect(200);
    await renameField(field, 'Store').expect(200);
    expect((await createShare(member, item)).text).toMatch(/^See https:\/\/maya\.example\/shop\n/);
  });

  test('lets a new field have its former name, with another placeholder', async () => {
    await renameField(await createField(leader), 'Store').expect(200);
    expect((await createField(leader)).placeholder).toBe('{shop_link_2}');
  });
});

describe('deleting a field', () => {
  test('is refused while it is in use, and says where', async () => {
    const field = await createField(leader);
    await createItem(leader, {title: 'Order here', type: 'link', url: '{shop_link}'});
    await createItem(leader, {title: 'Ready', versions: [{label: 'A', body: '{shop_link}'}]});
    await createItem(leader, {title: 'Unrelated'});
    expect((await deleteField(field).expect(409)).body).toMatchObject({
      code: 'member_field_in_use',
      title: 'Shop link is used in “Order here” and “Ready”. Remove it there first.',
    });
  });

  test('passes no value on to a new field with its name', async () => {
    const field = await createField(leader);
    await putFieldValue(member, field, 'maya.example').expect(200);
    await deleteField(field).expect(204);
    await createField(leader);
    expect(await listFields(member)).toMatchObject([{value: null}]);
  });
});

describe('a value', () => {
  test('belongs to its member alone', async () => {
    await putFieldValue(leader, await createField(leader), 'jordan.example').expect(200);
    expect(await listFields(leader)).toMatchObject([{value: 'https://jordan.example/'}]);
    expect(await listFields(member)).toMatchObject([{value: null}]);
  });

  test('is kept when another is saved at the same time', async () => {
    const fields = [await createField(leader), await createField(leader, 'Code', 'text')];
    await Promise.all(fields.map(field => putFieldValue(member, field, 'a.example').expect(200)));
    expect(await listFields(member)).toMatchObject([
      {value: 'https://a.example/'},
      {value: 'a.example'},
    ]);
  });

  test('is cleared by empty text', async () => {
    const field = await createField(leader);
    await putFieldValue(member, field, 'maya.example').expect(200);
    await putFieldValue(member, field, ' ').expect(200);
    expect(await listFields(member)).toMatchObject([{value: null}]);
  });

  test.each(['javascript:alert(1)', 'ftp://a.example', 'maya@example.com', 'my shop'])(
    'of a link cannot be %j',
    async value => {
      const response = await putFieldValue(member, await createField(leader), value).expect(400);
      expect(response.body.title).toBe('Enter a web address like example.com/page.');
    },
  );
});
