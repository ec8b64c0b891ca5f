-- Those who joined before the checklist existed are not new, so their Home does not show it.
INSERT INTO "playbook_progress" ("membership_id", "is_onboarded")
SELECT "id", true FROM "memberships";
