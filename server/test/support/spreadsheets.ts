import writeXlsxFile from 'write-excel-file/node';

export const HEADER = 'category,title,message';

/** `sheets` maps each sheet's name to its rows. */
export function buildWorkbook(sheets) {
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data, dateFormat: 'mm/dd/yyyy'})),
  ).toBuffer();
}

export function postFile(user, path: string, content: string | Uint8Array) {
  return user.client.post(path).type('application/octet-stream').send(Buffer.from(content));
}

export async function previewFile(leader, content, query = {}) {
  return (await postFile(leader, '/library/imports/preview', content).query(query).expect(200))
    .body;
}

export async function importFile(leader, content, query = {}) {
  return (await postFile(leader, '/library/imports', content).query(query).expect(200)).body;
}

/** The library's text in library order, without IDs. */
export async function listLibraryContent(user) {
  const {categories, items} = (await user.client.get('/library').expect(200)).body;
  return categories.flatMap(category =>
    items
      .filter(item => item.categoryId === category.id)
      .map(({type, title, recipientTitle, url, guideBody, versions}) => ({
        category: category.name,
        type,
        title,
        recipientTitle,
        url,
        guideBody,
        versions: versions.map(({label, body}) => ({label, body})),
      })),
  );
}
