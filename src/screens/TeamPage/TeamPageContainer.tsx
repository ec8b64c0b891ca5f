import Hand from 'lucide-react-native/icons/hand';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {ScrollBody} from '../../components/ScreenBody';
import {SettingsGroup} from '../../components/SettingsRow';
import {ListSkeleton} from '../../components/Skeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {reportFailure} from '../../hooks/reportFailure';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {TeamPage, TeamPageUpdate} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {selectAccount} from '../../services/session/session.slice';
import {
  teamPageApi,
  useCreateTeamButtonMutation,
  useDeleteTeamButtonMutation,
  useDeleteTeamLogoMutation,
  useGetTeamPageQuery,
  useUpdateTeamButtonMutation,
  useUpdateTeamPageMutation,
  useUploadTeamLogoMutation,
} from '../../services/teamPage/teamPage.api';
import {ButtonList} from './ButtonList';
import {ColorField} from './ColorField';
import {PagePreview} from './PagePreview';
import {PictureRow} from './PictureRow';
import {selectOtherLanguages} from './selectOtherLanguages';
import {TeamLogo} from './TeamLogo';

function TeamButtonsCard({buttons}: Pick<TeamPage, 'buttons'>): ReactElement {
  const [createButton] = useCreateTeamButtonMutation();
  const [updateButton] = useUpdateTeamButtonMutation();
  const [deleteButton] = useDeleteTeamButtonMutation();
  return (
    <Card title="Buttons">
      <Text color="textMuted">
        Up to {limits.buttonsPerPage} next steps, like “Order now”, on every item that doesn't have
        its own. Members see each tap.
      </Text>
      <ButtonList
        buttons={buttons}
        languages={useAppSelector(selectOtherLanguages)}
        onAdd={button => createButton(button).unwrap()}
        onChange={button => updateButton({id: button.id, pageButtonInput: button}).unwrap()}
        onDelete={button => deleteButton(button.id).unwrap()}
      />
    </Card>
  );
}

function PageSettings({page}: {page: TeamPage}): ReactElement {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const [updatePage] = useUpdateTeamPageMutation();
  const [uploadLogo] = useUploadTeamLogoMutation();
  const [deleteLogo] = useDeleteTeamLogoMutation();

  /** Shows `update` at once, and takes it back if it is not saved. */
  async function saveUpdate(update: TeamPageUpdate): Promise<void> {
    const patch = dispatch(
      teamPageApi.util.updateQueryData('getTeamPage', undefined, draft => ({...draft, ...update})),
    );
    if (!(await reportFailure(updatePage(update)))) {
      patch.undo();
    }
  }

  return (
    <>
      {account && <PagePreview page={page} account={account} />}
      <TeamButtonsCard buttons={page.buttons} />
      <SettingsGroup>
        <SwitchRow
          icon={Hand}
          tone="warning"
          title="“I'm interested” button"
          subtitle="Tells the member who sent the page."
          value={page.isInterestEnabled}
          onChange={isInterestEnabled => saveUpdate({isInterestEnabled})}
        />
        <PictureRow
          noun="logo"
          subtitle="Shown on pages and link previews."
          picture={page.logoPath && <TeamLogo path={page.logoPath} />}
          onUpload={uploadLogo}
          onRemove={() => deleteLogo().unwrap()}
        />
      </SettingsGroup>
      <Card title="Color">
        <ColorField
          choices={page.colorChoices}
          value={page.color}
          onChange={color => saveUpdate({color})}
        />
      </Card>
    </>
  );
}

export function TeamPageContainer(): ReactElement {
  const {
    data: page,
    error,
    refetch,
  } = useGetTeamPageQuery(undefined, {refetchOnMountOrArgChange: true});
  return (
    <StackScreen title="Your pages">
      <ScrollBody onRefresh={refetch}>
        {page && !!error && <RefreshErrorBanner onRetry={refetch} />}
        {page && <PageSettings page={page} />}
        {!page && (error ? <LoadFailure error={error} onRetry={refetch} /> : <ListSkeleton />)}
      </ScrollBody>
    </StackScreen>
  );
}
