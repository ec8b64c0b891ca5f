import {sql} from 'drizzle-orm';
import {addDays, getLocalDate} from '../../src/calendar.ts';
import {createShare, openLink, PHONE_USER_AGENT} from './factories.ts';
import {anonymousClient, database} from './testServer.ts';
import {MIDDAY_TIME_ZONE} from './timeZone.ts';

export async function createContact(user, details = {}) {
  const body = {name: 'Maria', ...details};
  return (await user.client.post('/contacts').send(body).expect(201)).body;
}

export async function getContact(user, contactId) {
  return (await user.client.get(`/contacts/${contactId}`).expect(200)).body;
}

export async function listContacts(user, query = {}) {
  return (await user.client.get('/contacts').query(query).expect(200)).body.contacts;
}

export async function listFollowUps(user, timeZone = MIDDAY_TIME_ZONE) {
  return (await user.client.get('/suggestions').query({timeZone}).expect(200)).body.followUps;
}

export async function createOpenedShare(user, item, overrides) {
  const share = await createShare(user, item, overrides);
  await openLink(share);
  return share;
}

export function clickInterest({slug}) {
  return anonymousClient
    .post(`/s/${slug}/clicks`)
    .set('User-Agent', PHONE_USER_AGENT)
    .send({kind: 'interest'})
    .expect(204);
}

/** The date `dayCount` days from today in `MIDDAY_TIME_ZONE`. */
export function getDateAfter(dayCount) {
  return addDays(getLocalDate(new Date(), MIDDAY_TIME_ZONE), dayCount);
}

export function setReminder(user, contactId, reminderDate) {
  return user.client.put(`/contacts/${contactId}/reminder`).send({reminderDate}).expect(204);
}

/** Moves the user's whole history `dayCount` days into the past. */
export async function advanceDays({userId}, dayCount) {
  const subtractDays = (...columns) =>
    sql.raw(columns.map(name => `${name} = ${name} - interval '${dayCount} days'`).join());
  await database.execute(sql`
    with moved_shares as (
      update shares set ${subtractDays('created_at', 'first_opened_at', 'last_opened_at', 'last_clicked_at', 'followed_up_at', 'converted_at', 'dismissed_at', 'pushed_at')}
      where user_id = ${userId} returning id
    ), moved_clicks as (
      update clicks set ${subtractDays('clicked_at')} where share_id in (select id from moved_shares)
    ), moved_activities as (
      update activities set ${subtractDays('at')} where user_id = ${userId}
    ), moved_pushes as (
      update push_messages set ${subtractDays('created_at')} where user_id = ${userId}
    )
    update contacts set ${subtractDays('last_shared_at', 'reminder_date', 'reminder_set_at')}
    where user_id = ${userId}`);
}
