import {FormikProvider} from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {StackScreen} from '../../components/connected/AppScreen';
import {RemovedScreen} from '../../components/connected/RemovedScreen';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector} from '../../hooks/useStore';
import {selectCategory, selectItem} from '../../services/library/library.slice';
import {RecipientBanner} from '../Library/RecipientBanner';
import {useLibraryRefresh} from '../Library/useLibraryRefresh';
import {TeamOnlyCard} from '../Playbook/TeamOnlyCard';
import {ReportItemButton} from '../Report/ReportSheet';
import type {ScreenProps} from '../routes';
import {QueuedShares} from '../Shares/QueuedShares';
import {FavoriteButton} from './FavoriteButton';
import {ItemCard} from './ItemCard';
import {RecipientPageButton} from './PreviewButtons';
import {RecipientCard} from './RecipientCard';
import {SharedReminderCard} from './SharedReminderCard';
import {useShareForm} from './useShareForm';
import {VersionResultsCard} from './VersionResults';

export function ItemDetailContainer({navigation, route}: ScreenProps<'ItemDetail'>): ReactElement {
  const {itemId} = route.params;
  const canEditLibrary = usePermission('editLibrary');
  const item = useAppSelector(state => selectItem(state, itemId));
  const category = useAppSelector(state => item && selectCategory(state, item.categoryId));
  const [versionId, setVersionId] = useState<string>();
  const version = item?.versions.find(({id}) => id === versionId) ?? item?.versions[0];
  const {form, choice, lastRecipient} = useShareForm(itemId, version?.id);
  const refreshLibrary = useLibraryRefresh();

  if (!item) {
    return <RemovedScreen title="Item removed" />;
  }
  const isPublished = item.status === 'published';
  const isShareable = isPublished && !item.isTeamOnly;
  const editItem = (): void => navigation.navigate('ItemEditor', {itemId});

  return (
    <StackScreen
      title={category?.name ?? 'Library'}
      actions={
        <>
          {canEditLibrary && (
            <IconButton icon={Pencil} label="Edit item" color="onBrand" onPress={editItem} />
          )}
          {isPublished && <FavoriteButton itemId={itemId} />}
        </>
      }>
      <ScrollBody onRefresh={refreshLibrary}>
        {isShareable && <RecipientBanner hasChosenItem />}
        <ItemCard
          item={item}
          version={version}
          recipientName={choice.name}
          onSelectVersion={setVersionId}
          onEdit={editItem}
        />
        {lastRecipient && <SharedReminderCard key={lastRecipient.shareId} {...lastRecipient} />}
        {isShareable && (
          <FormikProvider value={form}>
            <RecipientCard itemId={itemId} choice={choice} />
          </FormikProvider>
        )}
        <QueuedShares itemId={itemId} />
        {isShareable && (
          <>
            <VersionResultsCard item={item} />
            <RecipientPageButton
              itemId={itemId}
              versionId={version?.id}
              recipientName={choice.name}
            />
          </>
        )}
        <TeamOnlyCard item={item} />
        {!canEditLibrary && <ReportItemButton itemId={itemId} />}
      </ScrollBody>
      {isShareable && (
        <ScreenFooter followsKeyboard>
          {/* The field and its own error may be scrolled out of view. */}
          {form.touched.recipientName && form.errors.recipientName !== undefined && (
            <Banner message={form.errors.recipientName} />
          )}
          <SubmitButton
            form={form}
            label={choice.name ? `Share with ${choice.name}` : 'Share'}
            icon={ShareIcon}
          />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
