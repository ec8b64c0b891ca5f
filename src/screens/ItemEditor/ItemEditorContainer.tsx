import {FormikProvider} from 'formik';
import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {StackScreen} from '../../components/connected/AppScreen';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {useAppSelector} from '../../hooks/useStore';
import {selectItem} from '../../services/library/library.slice';
import {itemTypes} from '../Library/itemTypes.ts';
import type {ScreenProps} from '../routes';
import {BasicsCard} from './BasicsCard';
import {ConflictActions} from './ConflictActions';
import {DeleteItemButton} from './DeleteItemButton';
import {FileCard} from './FileCard';
import {FollowUpCard} from './FollowUpCard';
import {GuideCard} from './GuideCard';
import {InvalidFieldsBanner} from './InvalidFieldsBanner';
import type {ItemFormValues} from './itemForm';
import {LinkPreviewCard} from './LinkPreviewCard';
import {RestoredTextBanner} from './RestoredTextBanner';
import {useItemForm} from './useItemForm';
import {VersionList} from './VersionList';

export function ItemEditorContainer({
  navigation,
  route: {params},
}: ScreenProps<'ItemEditor'>): ReactElement {
  const [itemId] = useState(() => ('itemId' in params ? params.itemId : generateUuid()));
  const latestItem = useAppSelector(state => selectItem(state, itemId));
  // The item as it was when the editor opened. Later changes must not replace typed text.
  const [openedItem] = useState(latestItem);
  const savedItem = openedItem && latestItem;
  const {form, isRestored, hasConflict, allowRemoval, discardChanges, overwriteLatest} =
    useItemForm({
      itemId,
      openedItem,
      categoryId: ('categoryId' in params && params.categoryId) || '',
      onSaved: closeAfterSave,
    });
  const {type, file} = form.values;
  const fileDefinition = itemTypes[type].file;

  function closeAfterSave(values: ItemFormValues): void {
    // The leader may have left this screen while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    allowRemoval();
    if (!openedItem && (values.file || values.thumbnail)) {
      // Item Detail shows the upload's progress.
      navigation.replace('ItemDetail', {itemId});
    } else {
      navigation.goBack();
    }
  }

  function closeAfterDeletion(): void {
    if (navigation.isFocused()) {
      allowRemoval();
      navigation.popToTop();
    }
  }

  return (
    <StackScreen title={openedItem ? 'Edit item' : 'New item'}>
      <FormikProvider value={form}>
        <ScrollBody>
          {isRestored && <RestoredTextBanner onDiscard={discardChanges} />}
          <BasicsCard isNew={!openedItem} />
          {fileDefinition && (
            <FileCard key={type} type={type} fileDefinition={fileDefinition} item={savedItem} />
          )}
          {type === 'guide' && <GuideCard />}
          <VersionList />
          <LinkPreviewCard item={savedItem} />
          <FollowUpCard itemId={itemId} />
          {openedItem && <DeleteItemButton itemId={itemId} onDeleted={closeAfterDeletion} />}
        </ScrollBody>
        <ScreenFooter>
          <InvalidFieldsBanner />
          {hasConflict ? (
            <ConflictActions onOverwrite={overwriteLatest} onLoad={discardChanges} />
          ) : (
            <SubmitButton
              form={form}
              label={fileDefinition && !file && !openedItem ? 'Save as draft' : 'Save'}
            />
          )}
        </ScreenFooter>
      </FormikProvider>
    </StackScreen>
  );
}
