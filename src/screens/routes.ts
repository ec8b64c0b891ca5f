import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CoachingGroup, Invite, InvitePreview} from '../services/generated/api';
import type {ShareFilter} from '../services/shares/shares.api';
import type {FileItemType} from './Library/itemTypes';

export type LibraryStackRoutes = {
  Library: undefined;
  Category: {categoryId: string};
};

export type TabRoutes = {
  HomeTab: undefined;
  LibraryTab: NavigatorScreenParams<LibraryStackRoutes> | undefined;
  SharesTab: {filter?: ShareFilter; view?: 'shares' | 'people'} | undefined;
  FeedTab: undefined;
  StatsTab: undefined;
};

export type RootStackRoutes = {
  SignIn: undefined;
  DisplayName: undefined;

  Welcome: undefined;
  JoinTeam: undefined;
  CreateTeam: undefined;
  SubscribeToJoin: {invite: Invite; preview: InvitePreview};
  SubscribeToCreate: {teamName: string};
  Renew: undefined;

  Profile: undefined;
  KeyboardSetup: undefined;
  TeamSettings: undefined;
  TeamPage: undefined;
  Members: undefined;
  TransferTeam: undefined;
  MemberFields: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ItemDetail: {itemId: string};
  ItemEditor: {itemId: string} | {categoryId?: string};
  AddFiles: {categoryId?: string};
  Import: undefined;
  ItemPreview: {itemId: string; pictureId?: string};
  Reorder: {categoryId?: string};

  PostComposer: {startsRecording: boolean};
  ShareDetail: {shareId: string};
  Contact: {contactId: string};
  FollowUps: undefined;

  MemberStats: {weekStart: string};
  ItemStats: {weekStart: string};
  ItemRetention: {itemId: string; title: string; type: FileItemType; weekStart: string};
  CoachingGroup: {group: CoachingGroup};
  MemberDetail: {userId: string};

  Playbook: undefined;
  PlaybookEditor: undefined;
};

type StackRoutes = RootStackRoutes & LibraryStackRoutes;

/** The props of the container registered as `Name`. */
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
