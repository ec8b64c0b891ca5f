import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useDialogs} from '../components/DialogProvider';
import {LaunchView} from '../components/LaunchView';
import {usePermission} from '../hooks/usePermission.ts';
import {useAppSelector} from '../hooks/useStore';
import {AddFilesContainer} from '../screens/AddFiles/AddFilesContainer';
import {CoachingGroupContainer} from '../screens/Coaching/CoachingGroupContainer';
import {MemberDetailContainer} from '../screens/Coaching/MemberDetailContainer';
import {ContactContainer} from '../screens/Contact/ContactContainer';
import {CreateTeamContainer} from '../screens/CreateTeam/CreateTeamContainer';
import {PostComposerContainer} from '../screens/Feed/PostComposerContainer';
import {FollowUpsContainer} from '../screens/Home/FollowUpsContainer';
import {ImportContainer} from '../screens/Import/ImportContainer';
import {ItemDetailContainer} from '../screens/ItemDetail/ItemDetailContainer';
import {ItemEditorContainer} from '../screens/ItemEditor/ItemEditorContainer';
import {ItemPreviewContainer} from '../screens/ItemPreview/ItemPreviewContainer';
import {ItemRetentionContainer} from '../screens/ItemRetention/ItemRetentionContainer';
import {JoinTeamContainer} from '../screens/JoinTeam/JoinTeamContainer';
import {KeyboardSetupContainer} from '../screens/KeyboardSetup/KeyboardSetupContainer';
import {MemberFieldsContainer} from '../screens/MemberFields/MemberFieldsContainer';
import {PlaybookContainer} from '../screens/Playbook/PlaybookContainer';
import {PlaybookEditorContainer} from '../screens/Playbook/PlaybookEditorContainer';
import {ProfileContainer} from '../screens/Profile/ProfileContainer';
import {ReorderContainer} from '../screens/Reorder/ReorderContainer';
import type {RootStackRoutes} from '../screens/routes';
import {ShareDetailContainer} from '../screens/ShareDetail/ShareDetailContainer';
import {AccountLoader} from '../screens/SignIn/AccountLoader';
import {DisplayNameContainer} from '../screens/SignIn/DisplayNameContainer';
import {SignInContainer} from '../screens/SignIn/SignInContainer';
import {ItemStatsContainer} from '../screens/Stats/ItemStatsContainer';
import {MemberStatsContainer} from '../screens/Stats/MemberStatsContainer';
import {
  RenewContainer,
  SubscribeToCreateContainer,
  SubscribeToJoinContainer,
} from '../screens/Subscribe/SubscribeContainer';
import {TeamPageContainer} from '../screens/TeamPage/TeamPageContainer';
import {MembersContainer} from '../screens/TeamSettings/MembersContainer';
import {TeamSettingsContainer} from '../screens/TeamSettings/TeamSettingsContainer';
import {TransferTeamContainer} from '../screens/TeamSettings/TransferTeamContainer';
import {WelcomeContainer} from '../screens/Welcome/WelcomeContainer';
import {useGetAccountQuery} from '../services/session/account.api';
import {selectAccessState, selectToken} from '../services/session/session.slice';
import {useColors} from '../theme';
import {TabNavigator} from './TabNavigator';
import {useInviteLinks} from './useInviteLinks';

const Stack = createNativeStackNavigator<RootStackRoutes>();

/** The access state and the permissions decide which screens exist, so a change moves the user at once. */
export function RootNavigator(): ReactElement {
  const colors = useColors();
  const accessState = useAppSelector(selectAccessState);
  const canEditLibrary = usePermission('editLibrary');
  const canPublishPosts = usePermission('publishPosts');
  const canViewTeamStats = usePermission('viewTeamStats');
  const canManageMembers = usePermission('manageMembers');
  const canManageOwnership = usePermission('manageOwnership');
  const accountQuery = useGetAccountQuery(undefined, {
    skip: useAppSelector(selectToken) === null,
    // Otherwise each refetch of the account renders the navigator twice.
    selectFromResult: ({error, isFetching}) => ({error: isFetching ? undefined : error}),
  });
  // A new theme object renders every mounted screen again.
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.background}}),
    [colors.background],
  );
  const dialogs = useDialogs();
  useInviteLinks();
  // A dialog must not outlast the screen that opened it.
  useEffect(() => dialogs.dismissDialog(), [accessState, canManageMembers, dialogs]);

  if (accessState === 'restoring') {
    return <LaunchView />;
  }
  if (accessState === 'loadingAccount') {
    return <AccountLoader error={accountQuery.error} onRetry={accountQuery.refetch} />;
  }

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {accessState === 'signedOut' && <Stack.Screen name="SignIn" component={SignInContainer} />}
        {accessState === 'noName' && (
          <Stack.Screen name="DisplayName" component={DisplayNameContainer} />
        )}
        {accessState === 'noTeam' && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeContainer} />
            <Stack.Screen name="JoinTeam" component={JoinTeamContainer} />
            <Stack.Screen name="CreateTeam" component={CreateTeamContainer} />
            <Stack.Screen name="SubscribeToJoin" component={SubscribeToJoinContainer} />
            <Stack.Screen name="SubscribeToCreate" component={SubscribeToCreateContainer} />
          </Stack.Group>
        )}
        {accessState === 'expired' && <Stack.Screen name="Renew" component={RenewContainer} />}
        {accessState === 'active' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />

            <Stack.Screen name="ItemDetail" component={ItemDetailContainer} />
            <Stack.Screen name="ItemPreview" component={ItemPreviewContainer} />

            <Stack.Screen name="ShareDetail" component={ShareDetailContainer} />
            <Stack.Screen name="Contact" component={ContactContainer} />
            <Stack.Screen name="FollowUps" component={FollowUpsContainer} />

            <Stack.Screen name="Playbook" component={PlaybookContainer} />

            {canEditLibrary && (
              <>
                <Stack.Screen name="ItemEditor" component={ItemEditorContainer} />
                <Stack.Screen name="AddFiles" component={AddFilesContainer} />
                <Stack.Screen name="Import" component={ImportContainer} />
                <Stack.Screen name="TeamPage" component={TeamPageContainer} />
                <Stack.Screen name="Reorder" component={ReorderContainer} />
                <Stack.Screen name="PlaybookEditor" component={PlaybookEditorContainer} />
              </>
            )}
            {canPublishPosts && (
              <Stack.Screen name="PostComposer" component={PostComposerContainer} />
            )}
            {canViewTeamStats && (
              <>
                <Stack.Screen name="ItemStats" component={ItemStatsContainer} />
                <Stack.Screen name="ItemRetention" component={ItemRetentionContainer} />
                <Stack.Screen name="MemberStats" component={MemberStatsContainer} />
                <Stack.Screen name="CoachingGroup" component={CoachingGroupContainer} />
                <Stack.Screen name="MemberDetail" component={MemberDetailContainer} />
              </>
            )}
          </Stack.Group>
        )}
        {/* These exist in several states. The key closes them when the state changes. */}
        <Stack.Group navigationKey={accessState}>
          <Stack.Screen name="Profile" component={ProfileContainer} />
          <Stack.Screen name="KeyboardSetup" component={KeyboardSetupContainer} />
          {canManageMembers && (
            <>
              <Stack.Screen name="TeamSettings" component={TeamSettingsContainer} />
              <Stack.Screen name="Members" component={MembersContainer} />
              <Stack.Screen name="MemberFields" component={MemberFieldsContainer} />
              {canManageOwnership && (
                <Stack.Screen name="TransferTeam" component={TransferTeamContainer} />
              )}
            </>
          )}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
