import type {MigrationManifest, PersistedState} from 'redux-persist';
import type {Account, Item, Permission, Post} from '../services/generated/api';

/** Increment this, and add a migration, when the shape of a released, persisted field changes. */
export const PERSISTED_FORMAT_VERSION = 2;

/** In version 1, a team's only leader was its owner. */
const VERSION_1_LEADER_PERMISSIONS: Permission[] = [
  'editLibrary',
  'publishPosts',
  'viewTeamStats',
  'manageMembers',
  'manageOwnership',
];

function migrateSessionToVersion2(state: PersistedState): PersistedState {
  const {account} = state as {account?: Account | null};
  if (!state || !account) {
    return state;
  }
  const permissions = account.membership?.role === 'leader' ? VERSION_1_LEADER_PERMISSIONS : [];
  const team = account.team && {...account.team, language: 'en'};
  const user = {...account.user, photoPath: null, contactMethod: null};
  return Object.assign(state, {account: {...account, user, team, permissions, memberFields: []}});
}

/** The fields that version 2 added to an item. */
const VERSION_2_ITEM_DEFAULTS: Partial<Item> = {
  pictures: [],
};

function migrateLibraryToVersion2(state: PersistedState): PersistedState {
  const entities = (state as {items?: {entities: Record<string, Item>}}).items?.entities ?? {};
  // Each item is frozen, so it is replaced.
  for (const item of Object.values(entities)) {
    entities[item.id] = {...item, ...VERSION_2_ITEM_DEFAULTS};
  }
  return state;
}

/** The fields that version 2 added to a post. */
const VERSION_2_POST_DEFAULTS: Partial<Post> = {
  authorPhotoPath: null,
  isByFormerLeader: false,
  itemId: null,
  isPinned: false,
  editedAt: null,
};

function migrateFeedToVersion2(state: PersistedState): PersistedState {
  const {recentPosts} = state as {recentPosts?: Post[] | null};
  recentPosts?.forEach(post => Object.assign(post, VERSION_2_POST_DEFAULTS));
  return state;
}

/** By slice name, then by the version that a migration produces. */
export const migrationsBySlice: Record<string, MigrationManifest> = {
  feed: {2: migrateFeedToVersion2},
  library: {2: migrateLibraryToVersion2},
  session: {2: migrateSessionToVersion2},
};
