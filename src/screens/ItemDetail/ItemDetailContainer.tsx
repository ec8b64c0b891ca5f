import {skipToken} from '@reduxjs/toolkit/query/react';
import {FormikProvider} from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import {useEffect, useState, type ReactElement} from 'react';
import {object} from 'yup';
import {StackScreen} from '../../components/connected/AppScreen';
import {RemovedScreen} from '../../components/connected/RemovedScreen';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {useForm} from '../../hooks/useForm';
import {usePermission} from '../../hooks/usePermission.ts';
import {useSendShare} from '../../hooks/useSendShare';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {selectCategory, selectItem} from '../../services/library/library.slice';
import {followUpEnded, selectFollowUpRecipient} from '../../services/shares/followUp.slice';
import {useGetItemResultsQuery} from '../../services/suggestions/suggestions.api';
import {createTextSchema} from '../../utils/validation';
import {RecipientBanner} from '../Library/RecipientBanner';
import {useLibraryRefresh} from '../Library/useLibraryRefresh';
import type {ScreenProps} from '../routes';
import {QueuedShares} from '../Shares/QueuedShares';
import {ItemCard} from './ItemCard';
import {RecipientPageButton} from './PreviewButtons';
import {RecipientCard} from './RecipientCard';
import {VersionResultsCard} from './VersionResults';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

export function ItemDetailContainer({navigation, route}: ScreenProps<'ItemDetail'>): ReactElement {
  const {itemId} = route.params;
  const dispatch = useAppDispatch();
  const followUp = useAppSelector(selectFollowUpRecipient);
  const canEditLibrary = usePermission('editLibrary');
  const item = useAppSelector(state => selectItem(state, itemId));
  const category = useAppSelector(state => item && selectCategory(state, item.categoryId));
  const isPublished = item?.status === 'published';
  const [versionId, setVersionId] = useState<string>();
  const version = item?.versions.find(({id}) => id === versionId) ?? item?.versions[0];
  const resultsQuery = useGetItemResultsQuery(isPublished ? itemId : skipToken, {
    // Other members' shares invalidate nothing on this phone.
    refetchOnMountOrArgChange: true,
  });
  // The item may have been edited since the results were fetched.
  const results = (item?.versions ?? []).flatMap(({id, label}) => {
    const result = resultsQuery.currentData?.versions.find(other => other.versionId === id);
    return result ? {...result, label} : [];
  });
  const refresh = useLibraryRefresh();
  const sendShare = useSendShare();
  const form = useForm({
    initialValues: {recipientName: followUp?.recipientName ?? ''},
    validationSchema,
    async onSubmit(values) {
      if (!(await sendShare({...followUp, ...values, itemId, versionId: version?.id}))) {
        return;
      }
      // The next message is probably for someone else.
      form.resetForm({values: {recipientName: ''}});
    },
  });
  const recipientName = form.values.recipientName.trim();
  const editItem = (): void => navigation.navigate('ItemEditor', {itemId});

  const hasNameChanged = followUp !== null && recipientName !== (followUp.recipientName ?? '');
  useEffect(() => {
    if (hasNameChanged) {
      dispatch(followUpEnded());
    }
  }, [dispatch, hasNameChanged]);

  if (!item) {
    return <RemovedScreen title="Item removed" />;
  }
  return (
    <StackScreen
      title={category?.name ?? 'Library'}
      actions={
        canEditLibrary && (
          <IconButton icon={Pencil} label="Edit item" color="onBrand" onPress={editItem} />
        )
      }>
      <ScrollBody onRefresh={refresh}>
        <ItemCard
          item={item}
          version={version}
          result={results.find(result => result.versionId === version?.id)}
          recipientName={recipientName}
          onSelectVersion={setVersionId}
          onEdit={editItem}
        />
        {isPublished && (
          <FormikProvider value={form}>
            <RecipientBanner hasChosenItem />
            <RecipientCard itemId={itemId} />
            <QueuedShares itemId={itemId} />
            <RecipientPageButton itemId={itemId} />
          </FormikProvider>
        )}
        {results.length > 1 && results.some(result => result.shareCount > 0) && (
          <VersionResultsCard results={results} />
        )}
      </ScrollBody>
      {isPublished && (
        <ScreenFooter followsKeyboard>
          <SubmitButton
            form={form}
            label={recipientName ? `Share with ${recipientName}` : 'Share'}
            icon={ShareIcon}
          />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
