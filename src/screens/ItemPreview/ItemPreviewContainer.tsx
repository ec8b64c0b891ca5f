import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {RemovedScreen} from '../../components/connected/RemovedScreen';
import {Markdown} from '../../components/Markdown';
import {ScrollBody} from '../../components/ScreenBody';
import {useAppSelector} from '../../hooks/useStore';
import {selectItem} from '../../services/library/library.slice';
import {useLibraryRefresh} from '../Library/useLibraryRefresh';
import type {ScreenProps} from '../routes';
import {GalleryViewer} from './GalleryViewer';
import {MediaViewer} from './MediaViewer';

/** An item's video, PDF, pictures or guide. */
export function ItemPreviewContainer({route}: ScreenProps<'ItemPreview'>): ReactElement {
  const item = useAppSelector(state => selectItem(state, route.params.itemId));
  const refreshLibrary = useLibraryRefresh();

  if (!item) {
    return <RemovedScreen title="Item removed" />;
  }
  if (item.type === 'image') {
    return (
      <StackScreen title={item.title}>
        <GalleryViewer item={item} initialPictureId={route.params.pictureId} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={item.title}>
      {item.guideBody === null ? (
        <MediaViewer item={item} />
      ) : (
        <ScrollBody onRefresh={refreshLibrary}>
          <Card>
            <Markdown source={item.guideBody} />
          </Card>
        </ScrollBody>
      )}
    </StackScreen>
  );
}
