import {useFormikContext} from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import type {Item} from '../../services/generated/api';
import {limits} from '../../services/generated/limits.ts';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {TemplateField} from '../MemberFields/TemplateField';
import {UploadStatus} from '../Uploads/UploadStatus';
import type {ItemFormValues} from './itemForm';
import {useFileChoice} from './useFileChoice';

/** The title and picture that recipients see on the link. */
export function LinkPreviewCard({item}: {item?: Item}): ReactElement {
  const {values, setValues} = useFormikContext<ItemFormValues>();
  const {file, error, isChoosing, chooseFile} = useFileChoice('thumbnail', limits.pictureBytes);
  const hasSavedPicture = Boolean(item?.hasCustomThumbnail);
  const hasPicture = file !== null || (hasSavedPicture && !values.removesThumbnail);

  return (
    <Card title="Link preview">
      <TemplateField
        name="recipientTitle"
        label="Title for recipients"
        optional
        placeholder={values.title}
        hint="Shown on the link instead of your own title."
      />
      <Field
        label="Picture"
        optional
        hint="A wide picture works best. Chat apps show its middle."
        error={error}>
        <View style={styles.pictureRow}>
          <ItemThumbnail
            type={values.type}
            path={values.removesThumbnail ? null : (item?.thumbnailPath ?? null)}
            localUri={file?.uri}
            width={84}
            height={52}
          />
          <Button
            label={hasPicture ? 'Change' : 'Add a picture'}
            aria-label={hasPicture ? 'Change the picture' : 'Add a picture'}
            variant="tinted"
            compact
            busy={isChoosing}
            style={styles.button}
            onPress={() => chooseFile('image')}
          />
          {hasPicture && (
            <IconButton
              icon={Trash}
              label="Remove the picture"
              onPress={() =>
                setValues({...values, thumbnail: null, removesThumbnail: hasSavedPicture})
              }
            />
          )}
        </View>
      </Field>
      {item && !file && <UploadStatus item={item} uploadType="thumbnail" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pictureRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  button: {flex: 1},
});
