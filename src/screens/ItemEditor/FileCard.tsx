import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useDialogs} from '../../components/DialogProvider';
import {Field} from '../../components/Field';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import type {Item, ItemType} from '../../services/generated/api';
import {formatFileSize} from '../../utils/fileSize';
import {describeItemType, itemTypes, type ItemFileDefinition} from '../Library/itemTypes';
import {UploadStatus} from '../Uploads/UploadStatus';
import {useFileChoice} from './useFileChoice';

interface FileCardProps {
  type: ItemType;
  fileDefinition: ItemFileDefinition;
  item?: Item;
}

export function FileCard({type, fileDefinition, item}: FileCardProps): ReactElement {
  const dialogs = useDialogs();
  const {noun, uploadKind, maxBytes} = fileDefinition;
  const {file, error, isChoosing, chooseFile} = useFileChoice('file', maxBytes);
  const tile = <IconTile {...itemTypes[type]} />;
  const sizeLimit = formatFileSize(maxBytes);
  const hint = item?.mediaPath
    ? `Up to ${sizeLimit}. The current ${noun} stays live until a new one is ready.`
    : `Up to ${sizeLimit}. Your team sees this item once the ${noun} is ready.`;

  function chooseVideoSource(): void {
    dialogs.showMenu('Where is the video?', [
      {label: 'Photos', icon: Images, tone: 'accent', onPress: () => chooseFile('galleryVideo')},
      {label: 'Files', icon: FolderOpen, tone: 'info', onPress: () => chooseFile('video')},
    ]);
  }

  return (
    <Card>
      <Field label={itemTypes[type].label} hint={hint} error={error}>
        {file && (
          <ListRow
            title={file.name}
            subtitle={`${formatFileSize(file.size)} · Uploads when you save`}
            leading={tile}
          />
        )}
        {!file && item?.mediaPath && (
          <ListRow title={`Current ${noun}`} subtitle={describeItemType(item)} leading={tile} />
        )}
        {!file && item && <UploadStatus item={item} uploadType="item" />}
        <Button
          label={file || item?.mediaPath ? `Choose another ${noun}` : `Choose a ${noun}`}
          icon={Upload}
          variant="tinted"
          busy={isChoosing}
          onPress={uploadKind === 'video' ? chooseVideoSource : () => chooseFile(uploadKind)}
        />
      </Field>
    </Card>
  );
}
