/**
 * The status that each caller receives from each route. Requests name the resources of one team,
 * which `otherLeader` does not belong to. Add a route's body or query, if any, to `requests.ts`.
 *
 * The development server refuses every store notification; `test/subscriptions` signs real ones.
 */
const TABLE = `
route                                 signedOut  noTeam  removed  expired  expiredLeader  member  leader  otherLeader
GET /health                           200        200     200      200      200            200     200     200
POST /auth/code                       204        204     204      204      204            204     204     204
POST /auth/verify                     200        200     200      200      200            200     200     200
DELETE /auth/session                  401        204     204      204      204            204     204     204
GET /me                               401        200     200      200      200            200     200     200
PATCH /me                             401        200     200      200      200            200     200     200
DELETE /me                            401        204     204      204      409            204     409     409
PUT /device-token                     401        204     204      204      204            204     204     204
POST /subscription/verify             401        200     200      200      200            200     200     200
POST /subscription/notifications      400        400     400      400      400            400     400     400

POST /teams                           401        201     201      402      402            409     409     409
POST /invites/lookup                  401        200     403      409      409            409     409     409
POST /memberships                     401        201     403      409      409            409     409     409
DELETE /membership                    401        403     403      204      409            204     409     409
PATCH /team                           401        403     403      403      402            403     200     200
DELETE /team                          401        403     403      403      204            403     204     204
POST /team/join-code                  401        403     403      403      402            403     200     200
GET /team/members                     401        403     403      403      200            403     200     200
DELETE /team/members/{userId}         401        403     403      403      402            403     204     404
DELETE /team/removals/{userId}        401        403     403      403      402            403     204     404
PUT /team/leader                      401        403     403      403      204            403     204     404

GET /library                          401        403     403      402      402            200     200     200
PUT /library/category-order           401        403     403      403      402            403     204     204
GET /library/export                   401        403     403      403      402            403     200     200
POST /library/imports/preview         401        403     403      403      402            403     200     200
POST /library/imports                 401        403     403      403      402            403     200     200
POST /library/starter                 401        403     403      403      402            403     200     200
POST /categories                      401        403     403      403      402            403     201     201
PATCH /categories/{id}                401        403     403      403      402            403     200     404
DELETE /categories/{id}               401        403     403      403      402            403     204     404
PUT /categories/{id}/item-order       401        403     403      403      402            403     204     404
POST /items                           401        403     403      403      402            403     201     404
PUT /items/{id}                       401        403     403      403      402            403     200     404
DELETE /items/{id}                    401        403     403      403      402            403     204     404
DELETE /items/{id}/thumbnail          401        403     403      403      402            403     200     404
GET /items/{id}/preview-url           401        403     403      402      402            200     200     404
GET /items/{id}/results               401        403     403      402      402            200     200     404
GET /items/{id}/last-share            401        403     403      402      402            200     200     200
POST /media                           401        403     403      403      402            403     201     404
HEAD /media/{id}                      401        403     403      403      402            403     200     404
PATCH /media/{id}                     401        403     403      403      402            403     204     404
DELETE /media/{id}                    401        403     403      403      402            403     204     404
POST /media-urls                      401        403     403      402      402            200     200     404

POST /shares                          401        403     403      402      402            201     201     404
GET /shares                           401        403     403      402      402            200     200     200
GET /share-summary                    401        403     403      402      402            200     200     200
GET /shares/{id}                      401        403     403      402      402            200     200     404
PATCH /shares/{id}                    401        403     403      402      402            200     200     404
DELETE /shares/{id}                   401        403     403      402      402            204     204     404
DELETE /shares/{id}/events/{eventId}  401        403     403      402      402            200     200     404
PUT /shares/{id}/follow-up            401        403     403      402      402            200     200     404
DELETE /shares/{id}/follow-up         401        403     403      402      402            200     200     404
PUT /shares/{id}/conversion           401        403     403      402      402            200     200     404
DELETE /shares/{id}/conversion        401        403     403      402      402            200     200     404
PUT /shares/{id}/dismissal            401        403     403      402      402            204     204     404
POST /s/{slug}/progress               204        204     204      204      204            204     204     204
GET /push-messages                    401        403     403      402      402            200     200     200
GET /suggestions                      401        403     403      402      402            200     200     200
PUT /favorites/{itemId}               401        403     403      402      402            204     204     404
DELETE /favorites/{itemId}            401        403     403      402      402            204     204     204

GET /posts                            401        403     403      402      402            200     200     200
POST /posts                           401        403     403      403      402            403     201     201
DELETE /posts/{id}                    401        403     403      403      402            403     204     404
GET /stats/today                      401        403     403      402      402            200     200     200
GET /stats/week                       401        403     403      402      402            200     200     200
GET /stats/team                       401        403     403      403      402            403     200     200
GET /stats/team/export                401        403     403      403      402            403     200     200
`;

const [header, ...rows] = TABLE.split('\n')
  .filter(Boolean)
  .map(line => line.split(/ {2,}/));

export const coveredRoutes = rows.map(([route]) => route);

export const accessCases = rows.flatMap(([route, ...statuses]) =>
  header.slice(1).map((callerName, index) => [route, callerName, Number(statuses[index])]),
);

/** Returns a caller for whom `route` succeeds, or the leader if it succeeds for nobody. */
export function getPermittedCallerName(route) {
  const succeedsFor = callerName =>
    accessCases.some(entry => entry[0] === route && entry[1] === callerName && entry[2] < 300);
  return ['leader', 'member', 'noTeam'].find(succeedsFor) ?? 'leader';
}
