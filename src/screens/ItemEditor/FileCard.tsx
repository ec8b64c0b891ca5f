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
import type {Item} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {formatFileSize} from '../../utils/fileSize';
import {describeItemType, itemTypeAppearances} from '../common/appearances';
import {UploadStatus} from '../common/UploadStatus';
import {useFileChoice} from './useFileChoice';

export function FileCard({type, item}: {type: 'video' | 'pdf'; item?: Item}): ReactElement {
  const dialogs = useDialogs();
  const {file, error, isChoosing, chooseFile} = useFileChoice('file');
  const isVideo = type === 'video';
  const noun = isVideo ? 'video' : 'PDF';
  const tile = <IconTile {...itemTypeAppearances[type]} />;
  const sizeLimit = formatFileSize(isVideo ? limits.videoBytes : limits.pdfBytes);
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
      <Field label={isVideo ? 'Video' : 'PDF'} hint={hint} error={error}>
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
          onPress={isVideo ? chooseVideoSource : () => chooseFile('pdf')}
        />
      </Field>
    </Card>
  );
}
