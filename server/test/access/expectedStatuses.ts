/**
 * The status that each caller receives under each policy. `ok` stands for the route's own status.
 * Requests name the resources of one team, which `otherOwner` does not belong to.
 */
const POLICIES = `
policy         signedOut  noTeam  removed  expired  expiredOwner  member  coLeader  owner  otherOwner
public         ok         ok      ok       ok       ok            ok      ok        ok     ok
signedIn       401        ok      ok       ok       ok            ok      ok        ok     ok
member         401        403     403      402      402           ok      ok        ok     ok
leader         401        403     403      403      402           403     ok        ok     ok
anyLeader      401        403     403      403      ok            403     ok        ok     ok
owner          401        403     403      403      ok            403     403       ok     ok
createTeam     401        ok      ok       402      402           409     409       409    409
joinTeam       401        ok      403      409      409           409     409       409    409
leaveTeam      401        403     403      ok       409           ok      ok        409    409
deleteAccount  401        ok      ok       ok       409           ok      ok        409    409
`;

/**
 * Each row has a route, its policy, its own status and, if it differs, the status for `otherOwner`.
 * Two spaces separate them. Add a route's body or query, if any, to `requests.ts`.
 *
 * The development server refuses every store notification; `test/subscriptions` signs real ones.
 */
const ROUTES = `
GET /health  public  200
POST /auth/code  public  204
POST /auth/verify  public  200
DELETE /auth/session  signedIn  204
GET /me  signedIn  200
PATCH /me  signedIn  200
DELETE /me  deleteAccount  204
PUT /device-token  signedIn  204
POST /subscription/verify  signedIn  200
POST /subscription/notifications  public  400

POST /teams  createTeam  201
POST /invites/lookup  joinTeam  200
POST /memberships  joinTeam  201
PATCH /membership  member  204
DELETE /membership  leaveTeam  204
PATCH /team  leader  200
DELETE /team  owner  204
POST /team/member-fields  leader  201
PATCH /team/member-fields/{id}  leader  200  404
DELETE /team/member-fields/{id}  leader  204  404
PUT /me/member-fields/{id}  member  200  404
POST /team/join-code  leader  200
GET /team/members  anyLeader  200
DELETE /team/members/{userId}  leader  204  404
DELETE /team/removals/{userId}  leader  204  404
PUT /team/members/{userId}/role  owner  204  404
PUT /team/leader  owner  204  404

PUT /me/photo  member  204
DELETE /me/photo  signedIn  204
PUT /me/contact-method  signedIn  204
DELETE /me/contact-method  signedIn  204
GET /team/page  member  200
PATCH /team/page  leader  200
PUT /team/logo  leader  200
DELETE /team/logo  leader  200
POST /team/buttons  leader  201
PUT /team/buttons/{id}  leader  200  404
DELETE /team/buttons/{id}  leader  204

GET /library  member  200
PUT /library/category-order  leader  204
GET /library/export  leader  200
POST /library/imports/preview  leader  200
POST /library/imports  leader  200
POST /library/starter  leader  200
POST /categories  leader  201
PATCH /categories/{id}  leader  200  404
DELETE /categories/{id}  leader  204  404
PUT /categories/{id}/item-order  leader  204  404
POST /items  leader  201  404
PUT /items/{id}  leader  200  404
DELETE /items/{id}  leader  204  404
PUT /items/{id}/title  leader  200  404
PUT /items/{id}/pictures  leader  200  404
POST /categories/{id}/items  leader  204  404
POST /library/item-deletions  leader  204
PUT /items/{id}/team-only  leader  200  404
DELETE /items/{id}/thumbnail  leader  200  404
GET /items/{id}/preview-url  member  200  404
GET /items/{id}/results  member  200  404
GET /items/{id}/last-share  member  200
POST /media  leader  201  404
HEAD /media/{id}  leader  200  404
PATCH /media/{id}  leader  204  404
DELETE /media/{id}  leader  204  404
POST /media-urls  member  200  404

POST /shares  member  201  404
GET /shares  member  200
GET /share-summary  member  200
GET /shares/{id}  member  200  404
PATCH /shares/{id}  member  200  404
DELETE /shares/{id}  member  204  404
DELETE /shares/{id}/events/{eventId}  member  200  404
PUT /shares/{id}/sent       member  200  404
PUT /shares/{id}/follow-up  member  200  404
DELETE /shares/{id}/follow-up  member  200  404
PUT /shares/{id}/conversion  member  200  404
DELETE /shares/{id}/conversion  member  200  404
PUT /shares/{id}/dismissal  member  204  404
DELETE /shares/{id}/dismissal  member  204  404
GET /contacts  member  200
POST /contacts  member  201
GET /contacts/export  member  200
GET /contacts/{id}  member  200  404
PATCH /contacts/{id}  member  200  404
DELETE /contacts/{id}  member  204  404
GET /contacts/{id}/timeline  member  200  404
PUT /contacts/{id}/reminder  member  204  404
POST /contacts/{id}/merge  member  200  404
GET /reminders  member  200
PUT /team/follow-up-script  leader  204  404
POST /s/{slug}/clicks  public  204
POST /s/{slug}/opens  public  204
POST /s/{slug}/pages  public  204
POST /s/{slug}/progress  public  204
GET /push-messages  member  200
GET /suggestions  member  200
PUT /favorites/{itemId}  member  204  404
DELETE /favorites/{itemId}  member  204

POST /reports  member  204  404
GET /posts  member  200
POST /posts  leader  201
PATCH /posts/{id}  leader  200  404
PUT /posts/{id}/view  member  204  404
DELETE /posts/{id}  leader  204  404
GET /stats/today  member  200
GET /stats/week  member  200
GET /stats/team  leader  200
GET /stats/team/items/{id}  leader  200  404
GET /stats/team/members  leader  200
GET /team/coaching  leader  200
GET /team/coaching/members  leader  200
GET /team/members/{userId}  leader  200  404
GET /playbook  member  200
PUT /playbook  leader  204  404
PATCH /playbook/progress  member  204
GET /stats/team/export  leader  200
`;

function parseTable(table) {
  return table
    .split('\n')
    .filter(Boolean)
    .map(line => line.split(/ {2,}/));
}

const [[, ...callerNames], ...policyRows] = parseTable(POLICIES);
const statusesByPolicy = new Map(policyRows.map(([policy, ...statuses]) => [policy, statuses]));
const routeRows = parseTable(ROUTES);

export const coveredRoutes = routeRows.map(([route]) => route);

export const accessCases = routeRows.flatMap(([route, policy, ownStatus, otherOwnerStatus]) =>
  callerNames.map((callerName, index) => {
    const status =
      (callerName === 'otherOwner' && otherOwnerStatus) || statusesByPolicy.get(policy)[index];
    return [route, callerName, Number(status === 'ok' ? ownStatus : status)];
  }),
);

/** Returns a caller for whom `route` succeeds, or the owner if it succeeds for nobody. */
export function getPermittedCallerName(route) {
  const succeedsFor = callerName =>
    accessCases.some(entry => entry[0] === route && entry[1] === callerName && entry[2] < 300);
  return ['owner', 'member', 'noTeam'].find(succeedsFor) ?? 'owner';
}
