import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SettingsRow} from '../../components/SettingsRow';
import {showErrorToast} from '../../components/toast';
import {reportFailure, type MutationRequest} from '../../hooks/reportFailure';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePlatform} from '../../hooks/useEnvironment';
import type {LocalFile} from '../../platform/files';
import {limits} from '../../services/generated/limits';
import {useColors} from '../../theme';
import {formatFileSize} from '../../utils/fileSize';

interface Props {
  /** As in "Add your photo". */
  noun: string;
  subtitle: string;
  /** The current picture, or null without one. */
  picture: ReactNode;
  onUpload: (content: ArrayBuffer) => MutationRequest;
  onRemove: () => Promise<unknown>;
}

/** Chooses, replaces and removes a member's photo or the team's logo. */
export function PictureRow({noun, subtitle, picture, onUpload, onRemove}: Props): ReactElement {
  const colors = useColors();
  const {filePicker, fileSystem} = usePlatform();
  const [runRemoval, isRemoving] = useConfirmedAction();
  const [isUploading, setIsUploading] = useState(false);

  async function uploadFile({uri, size}: LocalFile): Promise<void> {
    if (size > limits.profilePictureBytes) {
      showErrorToast(`Choose a picture of up to ${formatFileSize(limits.profilePictureBytes)}.`);
    } else {
      await reportFailure(onUpload(await fileSystem.readBytes(uri)));
    }
  }

  async function choosePicture(): Promise<void> {
    setIsUploading(true);
    try {
      const file = await filePicker.pickFile('image');
      if (file) {
        await uploadFile(file).finally(() => fileSystem.deleteFile(file.uri));
      }
    } catch {
      showErrorToast("We couldn't open that picture. Try another one.");
    } finally {
      setIsUploading(false);
    }
  }

  function confirmRemoval(): Promise<void> {
    return runRemoval({
      title: `Remove your ${noun}?`,
      message: 'It also disappears from the pages that were already sent.',
      confirmLabel: `Remove ${noun}`,
      perform: onRemove,
    });
  }

  if (!picture) {
    return (
      <SettingsRow
        icon={ImagePlus}
        tone="accent"
        title={`Add your ${noun}`}
        subtitle={subtitle}
        busy={isUploading}
        onPress={choosePicture}
      />
    );
  }
  return (
    <ListRow
      title={`Your ${noun}`}
      leading={picture}
      trailing={
        isUploading || isRemoving ? (
          <ActivityIndicator aria-label="Working" color={colors.link} />
        ) : (
          <View style={styles.actions}>
            <IconButton icon={ImagePlus} label={`Change your ${noun}`} onPress={choosePicture} />
            <IconButton icon={Trash} label={`Remove your ${noun}`} onPress={confirmRemoval} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({actions: {flexDirection: 'row', marginRight: -10}});
