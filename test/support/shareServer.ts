import {server} from './server';
import {buildShares} from './shareFixtures';

/**
 * Serves the routes that create, confirm, delete and list shares, and returns their records by ID.
 * `test/e2e/sharingModel.spec.ts` runs the same flows against the real server.
 */
export function serveShareCreation() {
  const sharesById = new Map();
  server.setReply(
    'POST /shares',
    ({body}) => {
      const text = `Hi ${body.recipientName}, here is ${body.itemId}`;
      const share = {
        ...buildShares(1)[0],
        ...body,
        recipientName: body.recipientName || null,
        text,
      };
      sharesById.set(body.id, sharesById.get(body.id) ?? share);
      server.setReply(`PUT /shares/${body.id}/sent`, () =>
        Object.assign(sharesById.get(body.id), {isSent: true}),
      );
      server.setReply(`DELETE /shares/${body.id}`, () => sharesById.delete(body.id));
      return sharesById.get(body.id);
    },
    201,
  );
  const listSentShares = () => [...sharesById.values()].filter(share => share.isSent);
  server.setReply('GET /shares', () => ({shares: listSentShares(), nextCursor: null}));
  return {sharesById, listSentShares};
}
