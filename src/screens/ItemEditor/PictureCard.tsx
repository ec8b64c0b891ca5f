import {useField} from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, DividedRows} from '../../components/Card';
import {Field} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {usePlatform} from '../../hooks/useEnvironment';
import type {FileSelection} from '../../platform/files';
import type {Item} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {
  getPictureReference,
  isLocalPicture,
  type PictureChoice,
} from '../../services/uploads/pictureJobs';
import {getFileSizeError} from '../../utils/fileSize';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {usePictureJobs} from '../Uploads/uploadState';
import {UploadStatus} from '../Uploads/UploadStatus';
import {OPEN_FILE_ERROR, usePickedUris} from './useFileChoice';

const MAX_COUNT = limits.picturesPerItem;

interface RowProps {
  picture: PictureChoice;
  index: number;
  count: number;
  canRemove: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

function PictureRow({picture, index, count, canRemove, onMove, onRemove}: RowProps): ReactElement {
  const name = `photo ${index + 1}`;
  const source = isLocalPicture(picture)
    ? {path: null, localUri: picture.uri}
    : {path: picture.thumbnailPath};
  return (
    <ListRow
      title={index === 0 ? 'Cover' : `Photo ${index + 1}`}
      subtitle={isLocalPicture(picture) ? 'New' : undefined}
      leading={<ItemThumbnail type="image" width={56} height={56} {...source} />}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon={ChevronUp}
            label={`Move ${name} up`}
            color="link"
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ChevronDown}
            label={`Move ${name} down`}
            color="link"
            disabled={index === count - 1}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            disabled={!canRemove}
            onPress={onRemove}
          />
        </View>
      }
    />
  );
}

function findSelectionError(
  {files, unreadableNames}: FileSelection,
  freeCount: number,
): string | undefined {
  const sizeErrors = files.flatMap(({name, size}) => {
    const error = getFileSizeError(size, limits.pictureBytes);
    return error ? `${name}: ${error}` : [];
  });
  if (files.length - sizeErrors.length > freeCount) {
    return `An item can have ${MAX_COUNT} photos, so the rest were left out.`;
  }
  return sizeErrors[0] ?? (unreadableNames.length > 0 ? OPEN_FILE_ERROR : undefined);
}

/** The form's `pictures`, which is null until the leader changes the item's own. */
export function PictureCard({item}: {item?: Item}): ReactElement {
  const {filePicker} = usePlatform();
  const pickedUris = usePickedUris();
  const [{value}, , {setValue}] = useField<PictureChoice[] | null>('pictures');
  const [error, setError] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasJobs = usePictureJobs(item?.id ?? '').length > 0;
  const pictures = value ?? item?.pictures ?? [];
  const freeCount = MAX_COUNT - pictures.length;

  async function addPictures(): Promise<void> {
    setIsChoosing(true);
    try {
      const selection = await filePicker.pickFiles('pictures', freeCount);
      selection.files.forEach(({uri}) => pickedUris.add(uri));
      setError(findSelectionError(selection, freeCount));
      const files = selection.files.filter(
        ({size}) => !getFileSizeError(size, limits.pictureBytes),
      );
      if (files.length > 0) {
        await setValue([...pictures, ...files.slice(0, freeCount)]);
      }
    } catch {
      setError(OPEN_FILE_ERROR);
    } finally {
      setIsChoosing(false);
    }
  }

  function movePicture(picture: PictureChoice, targetIndex: number): void {
    const otherPictures = pictures.filter(other => other !== picture);
    setValue([
      ...otherPictures.slice(0, targetIndex),
      picture,
      ...otherPictures.slice(targetIndex),
    ]);
  }

  if (item && hasJobs) {
    return (
      <Card>
        <Field label="Photos" hint="You can change the photos once these are done or left out.">
          <UploadStatus item={item} uploadType="item" />
        </Field>
      </Card>
    );
  }
  return (
    <Card>
      <Field
        label="Photos"
        hint={`Up to ${MAX_COUNT}, shown uncropped. The cover is on the link's preview.`}
        error={error}>
        <DividedRows>
          {pictures.map((picture, index) => (
            <PictureRow
              key={getPictureReference(picture)}
              picture={picture}
              index={index}
              count={pictures.length}
              // A published item needs a picture, so its last one can only be replaced.
              canRemove={pictures.length > 1 || item?.status !== 'published'}
              onMove={targetIndex => movePicture(picture, targetIndex)}
              onRemove={() => setValue(pictures.filter(other => other !== picture))}
            />
          ))}
        </DividedRows>
        <Button
          label={pictures.length > 0 ? 'Add more photos' : 'Choose photos'}
          icon={ImagePlus}
          variant="tinted"
          busy={isChoosing}
          disabled={freeCount <= 0}
          onPress={addPictures}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({actions: {flexDirection: 'row', marginRight: -10}});
