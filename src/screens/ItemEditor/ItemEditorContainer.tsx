import {FormikProvider} from 'formik';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {StackScreen} from '../../components/connected/AppScreen';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {useAppSelector} from '../../hooks/useStore';
import {selectItem} from '../../services/library/library.slice';
import {itemTypes} from '../Library/itemTypes.ts';
import type {ScreenProps} from '../routes';
import {ItemButtonsCard} from '../TeamPage/ItemButtonsCard';
import {BasicsCard} from './BasicsCard';
import {ConflictActions} from './ConflictActions';
import {DeleteItemButton} from './DeleteItemButton';
import {FileCard} from './FileCard';
import {FollowUpCard} from './FollowUpCard';
import {GuideCard} from './GuideCard';
import {InvalidFieldsBanner} from './InvalidFieldsBanner';
import type {ItemFormValues} from './itemForm';
import {LinkPreviewCard} from './LinkPreviewCard';
import {PictureCard} from './PictureCard';
import {RestoredTextBanner} from './RestoredTextBanner';
import {useItemForm} from './useItemForm';
import {VersionList} from './VersionList';

export function ItemEditorContainer({
  navigation,
  route: {params},
}: ScreenProps<'ItemEditor'>): ReactElement {
  // The item as it was when the editor opened. Later changes must not replace typed text.
  const [openedItem] = useState(
    useAppSelector(state => ('itemId' in params ? selectItem(state, params.itemId) : undefined)),
  );
  const {
    form,
    itemId,
    isRestored,
    isDeleted,
    conflictMessage,
    allowRemoval,
    discardChanges,
    overwriteLatest,
  } = useItemForm({
    openedItem,
    categoryId: ('categoryId' in params && params.categoryId) || '',
    onSaved: closeAfterSave,
  });
  const latestItem = useAppSelector(state => selectItem(state, itemId));
  const savedItem = openedItem && latestItem;
  const {type, file, pictures} = form.values;
  const fileDefinition = itemTypes[type].file;
  const lacksFiles = type === 'image' ? !pictures?.length : fileDefinition && !file;

  function getSaveLabel(): string {
    if (isDeleted) {
      return 'Save as a new item';
    }
    return lacksFiles && !openedItem ? 'Save as draft' : 'Save';
  }

  function closeAfterSave(values: ItemFormValues): void {
    // The leader may have left this screen while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    allowRemoval();
    if (isDeleted) {
      // The screen below shows the deleted item.
      navigation.popToTop();
      navigation.navigate('ItemDetail', {itemId});
    } else if (!openedItem && (values.file || values.pictures || values.thumbnail)) {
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
          {isRestored && (
            <RestoredTextBanner
              isCreated={!openedItem && latestItem !== undefined}
              onDiscard={discardChanges}
            />
          )}
          <BasicsCard isNew={!openedItem} />
          {fileDefinition && (
            <FileCard key={type} type={type} fileDefinition={fileDefinition} item={savedItem} />
          )}
          {type === 'image' && <PictureCard item={savedItem} />}
          {type === 'guide' && <GuideCard />}
          <VersionList />
          <LinkPreviewCard item={savedItem} />
          {type !== 'link' && <ItemButtonsCard />}
          <FollowUpCard itemId={itemId} />
          {savedItem && <DeleteItemButton itemId={itemId} onDeleted={closeAfterDeletion} />}
        </ScrollBody>
        <ScreenFooter>
          <InvalidFieldsBanner />
          {isDeleted && (
            <Banner
              tone="warning"
              message="This item was deleted after you opened it. Your text is still here."
            />
          )}
          {conflictMessage !== undefined ? (
            <ConflictActions
              message={conflictMessage}
              onOverwrite={overwriteLatest}
              onLoad={discardChanges}
            />
          ) : (
            <SubmitButton form={form} label={getSaveLabel()} />
          )}
        </ScreenFooter>
      </FormikProvider>
    </StackScreen>
  );
}
