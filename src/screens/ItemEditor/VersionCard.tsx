import {useField} from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {FormTextField} from '../../components/TextField';
import {limits} from '../../services/generated/limits';
import {countCharacters, formatCharacterCount} from '../../utils/text';
import {TemplateField} from '../MemberFields/TemplateField';
import {VersionLanguageField} from './VersionLanguageField';
import {VersionPreview} from './VersionPreview';

const LONG_MESSAGE_LENGTH = 1_000;

function describeLength(body: string): string {
  const count = formatCharacterCount(body, limits.versionBodyLength);
  return countCharacters(body) > LONG_MESSAGE_LENGTH
    ? `${count}. Some messaging apps cut messages longer than 1,000.`
    : count;
}

export function VersionCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove?: () => void;
}): ReactElement {
  const bodyField = `versions.${index}.body`;
  const [{value: body}] = useField<string>(bodyField);
  return (
    <Card
      title={`Version ${index + 1}`}
      accessory={
        onRemove && (
          <IconButton
            icon={Trash}
            label={`Remove version ${index + 1}`}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )
      }>
      <FormTextField name={`versions.${index}.label`} label="Version name" placeholder="Friendly" />
      <TemplateField
        name={bodyField}
        label="Message"
        placeholder="Hi {first_name}, …"
        multiline
        hint={describeLength(body)}
      />
      <VersionPreview body={body} />
      <VersionLanguageField name={`versions.${index}.language`} />
    </Card>
  );
}

const styles = StyleSheet.create({removeButton: {margin: -10}});
