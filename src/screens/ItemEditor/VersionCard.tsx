import {useField} from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {FormTextField} from '../../components/TextField';
import {limits} from '../../services/generated/limits';
import {NAME_TOKEN} from '../../utils/nameToken';
import {countCharacters, formatCharacterCount} from '../../utils/text';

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
  const [{value: body}, , {setValue: setBody}] = useField<string>(bodyField);
  const selection = useRef<{start: number; end: number}>(undefined);

  function insertNameToken(): void {
    const {start, end} = selection.current ?? {start: body.length, end: body.length};
    setBody(body.slice(0, start) + NAME_TOKEN + body.slice(end));
    selection.current = {start: start + NAME_TOKEN.length, end: start + NAME_TOKEN.length};
  }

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
      <FormTextField
        name={bodyField}
        label="Message"
        placeholder={`Hi ${NAME_TOKEN}, …`}
        multiline
        hint={describeLength(body)}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <Button
        label="Insert their name"
        icon={UserPlus}
        variant="tinted"
        compact
        onPress={insertNameToken}
      />
    </Card>
  );
}

const styles = StyleSheet.create({removeButton: {margin: -10}});
