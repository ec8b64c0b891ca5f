import {buffer} from 'node:stream/consumers';
import {FakeServer} from './FakeServer';

/** Adds one tus upload to the fake server. The end-to-end tests use the real endpoint. */
export class FakeUploadServer extends FakeServer {
  content = Buffer.alloc(0);
  uploadLength = 0;
  uploadMethods = [];
  /** Returns a status to answer with instead, or a promise that delays the request. */
  interceptRequest = _request => undefined;

  async handleRequest(request, response) {
    if (!/^\/media(\/|$)/.test(request.url)) {
      return super.handleRequest(request, response);
    }
    const body = await buffer(request).catch(() => Buffer.alloc(0));
    this.uploadMethods.push(request.method);
    const status = await this.interceptRequest(request);
    if (status) {
      const problem = {status, code: 'refused', title: 'That file was refused.', detail: ''};
      response.writeHead(status, {'Content-Type': 'application/problem+json'});
      return response.end(JSON.stringify(problem));
    }
    if (request.method === 'POST') {
      this.uploadLength = Number(request.headers['upload-length']);
    }
    this.content = Buffer.concat([this.content, body]);
    response.writeHead({POST: 201, HEAD: 200}[request.method] ?? 204, {
      Location: '/media/upload-1',
      'Upload-Length': this.uploadLength,
      'Upload-Offset': this.content.length,
    });
    return response.end();
  }
}
