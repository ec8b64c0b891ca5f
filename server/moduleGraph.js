/**
 * The modules of `src/modules/`, each with the tables that only it may write. A module imports only
 * from those above it. `eslint.config.js` enforces both rules.
 */
export const tablesByModule = {
  users: ['users'],
  auth: ['sessions', 'signInCodes'],
  subscriptions: ['subscriptions'],
  media: ['uploads'],
  teams: ['teams', 'memberships', 'replacedGoals', 'retainedRemovals'],
  memberFields: ['memberFields', 'memberFieldValues'],
  teamPages: ['teamPages'],
  library: ['categories', 'items', 'versions'],
  ingestion: [],
  branding: [],
  stats: ['streakCheckpoints'],
  favorites: ['favorites'],
  notifications: ['deviceTokens'],
  contacts: ['contacts'],
  shares: ['shares', 'deletedShares', 'openEvents', 'clicks', 'activities', 'pushMessages'],
  feed: ['posts', 'feedViews'],
  tracking: [],
  reports: [],
  suggestions: [],
  playbook: ['playbookItems', 'playbookProgress'],
  coaching: [],
  imports: [],
  exports: [],
  people: [],
  site: [],
  health: [],
  accounts: [],
  operator: [],
};
