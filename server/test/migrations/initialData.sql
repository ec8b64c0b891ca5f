-- One team's rows in the schema of `0000_initial`. The session's token is `leader-token`.
insert into users (email, display_name) values ('leader@example.com', 'Zoë Okafor');

insert into sessions (user_id, token_hash)
select id, translate(encode(sha256('leader-token'), 'base64'), '+/=', '-_') from users;

insert into device_tokens (session_id, token, platform, created_at)
select id, 'device-token', 'ios', now() - interval '1 year' from sessions;

insert into subscriptions (purchase_id, user_id, product_id, status, expires_at)
select 'purchase', id, 'pitchkey.yearly', 'active', now() + interval '1 year' from users;

insert into teams (name, leader_id, join_code, invite_token)
select 'Team Summit', id, 'ABCDEF', 'invite-token' from users;

insert into memberships (team_id, user_id, role) select id, leader_id, 'leader' from teams;

insert into streak_checkpoints
  (membership_id, time_zone, last_date, day_count, daily_share_goal, daily_follow_up_goal)
select id, 'Europe/Warsaw', current_date, 4, 5, 3 from memberships;

insert into posts (id, team_id, author_id, text)
select gen_random_uuid(), id, leader_id, 'Good morning' from teams;

insert into categories (team_id, name, icon, sort_index)
select id, 'Skeptical', 'question', 0 from teams;

insert into items (team_id, category_id, type, status, title, sort_index)
select team_id, id, 'script', 'published', 'It costs too much', 0 from categories;

insert into versions (item_id, label, body, sort_index)
select id, 'Friendly', 'Hi {first_name}, look', 0 from items;

insert into favorites (membership_id, item_id)
select memberships.id, items.id from memberships, items;

insert into uploads (team_id, user_id, kind, size_bytes)
select id, leader_id, 'voice_note', 1000 from teams;

insert into shares (
  id, user_id, team_id, item_id, version_id, slug, recipient_name, channel,
  created_at, first_opened_at, last_opened_at, open_count)
select gen_random_uuid(), leader_id, teams.id, item_id, versions.id, slug, recipient_name, 'app',
  now() - interval '1 month', now() - open_age, now() - open_age, 1
from teams, versions, (
  values ('minutes1', 'Dana', interval '10 minutes'),
    ('hours123', 'Sam', interval '5 hours'),
    ('days1234', 'Priya', interval '9 days')
) as opens (slug, recipient_name, open_age);

insert into open_events (share_id, opened_at, user_agent_class)
select id, last_opened_at, 'human' from shares;

insert into activities (user_id, team_id, share_id, kind, at)
select user_id, team_id, id, 'share', created_at from shares;

insert into push_messages (share_id, user_id, created_at)
select id, user_id, last_opened_at from shares;
