export async function createField(leader, name = 'Shop link', kind = 'link') {
  return (await leader.client.post('/team/member-fields').send({name, kind}).expect(201)).body;
}

export function putFieldValue(user, field, value) {
  return user.client.put(`/me/member-fields/${field.id}`).send({value});
}

export async function listFields(user) {
  return (await user.client.get('/me').expect(200)).body.memberFields;
}
