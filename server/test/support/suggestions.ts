export async function getSuggestions(user) {
  return (await user.client.get('/suggestions').expect(200)).body;
}
