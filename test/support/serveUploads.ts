import {buffer} from 'node:stream/consumers';
import {buildItem, buildLibrary} from './fixtures';

function parseMetadata(header: string) {
  const pairs = header.split(',').map(pair => pair.split(' '));
  return Object.fromEntries(pairs.map(([key, value]) => [key, atob(value)]));
}

export function buildPicture(id: string) {
  return {id, width: 40, height: 20, path: `/files/${id}`, thumbnailPath: `/files/${id}/small`};
}

/**
 * Gives the fake server a library that items, uploads and pictures change. An upload's ID is its
 * file name. The end-to-end tests use the real endpoints.
 */
export function serveUploads(server, initialItems = []) {
  const library = buildLibrary(initialItems);
  const uploads = new Map();
  const state = {
    library,
    /** Returns a status to answer an upload's request with, or a promise that delays it. */
    interceptUpload: (_method: string, _fileName: string) => undefined,
    findItem: (title: string) => library.items.find(item => item.title === title),
  };

  function serveItem(item) {
    const changeItem = changes => Object.assign(item, changes);
    server.setReply(`PUT /items/${item.id}`, ({body}) =>
      changeItem({title: body.title, revision: item.revision + 1}),
    );
    server.setReply(`PUT /items/${item.id}/title`, ({body}) =>
      changeItem({...body, revision: item.revision + 1}),
    );
    server.setReply(`PUT /items/${item.id}/pictures`, ({body}) =>
      changeItem({status: 'published', pictures: body.pictureIds.map(buildPicture)}),
    );
  }

  function createItem({body: {id, type, title}}) {
    if (!library.items.some(item => item.id === id)) {
      library.items.push(buildItem({id, type, title, status: 'draft', versions: []}));
      serveItem(library.items.at(-1));
    }
    return library.items.find(item => item.id === id);
  }

  async function handleUpload(request, response) {
    const {length} = await buffer(request).catch(() => []);
    const metadata = request.method === 'POST' && parseMetadata(request.headers['upload-metadata']);
    const id = metadata ? metadata.filename : request.url.split('/').at(-1);
    const status = await state.interceptUpload(request.method, id);
    if (status) {
      const problem = {status, code: 'refused', title: 'That file was refused.', detail: ''};
      response.writeHead(status, {'Content-Type': 'application/json'});
      return response.end(status === 502 ? undefined : JSON.stringify(problem));
    }
    if (metadata) {
      uploads.set(id, {...metadata, offset: 0, size: Number(request.headers['upload-length'])});
    }
    const upload = uploads.get(id) ?? {offset: 0, size: 1};
    upload.offset += length;
    if (upload.offset === upload.size && upload.uploadType === 'item') {
      const item = library.items.find(candidate => candidate.id === upload.itemId);
      Object.assign(item, {status: 'published', mediaPath: `/files/${id}`});
    }
    response.writeHead({POST: 201, HEAD: 200}[request.method] ?? 204, {
      Location: `/media/${id}`,
      'Upload-Length': upload.size,
      'Upload-Offset': upload.offset,
    });
    return response.end();
  }

  const handleOtherRequest = server.handleRequest.bind(server);
  server.handleRequest = (request, response) =>
    (/^\/media(\/|$)/.test(request.url) ? handleUpload : handleOtherRequest)(request, response);
  library.items.forEach(serveItem);
  server.setReply('GET /library', () => library);
  server.setReply('POST /items', createItem, 201);
  server.setReply('POST /library/item-deletions', ({body}) => {
    library.items = library.items.filter(item => !body.itemIds.includes(item.id));
  });
  return state;
}
