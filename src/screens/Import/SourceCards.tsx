import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {limits} from '../../services/generated/limits';
import {formatFileSize} from '../../utils/fileSize';
import {ExampleTable} from './ExampleTable';
import type {DraftState, ImportSource} from './useImportDraft';

interface Props {
  state: DraftState;
  isOnline: boolean;
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onChooseFile: () => void;
  onPreviewText: () => void;
}

export function SourceCards({
  state,
  isOnline,
  pastedText,
  onChangePastedText,
  onChooseFile,
  onPreviewText,
}: Props): ReactElement {
  const loadingSource = state.status === 'loading' ? state.source : undefined;
  const isDisabled = !isOnline || loadingSource !== undefined;
  const getError = (source: ImportSource): string | undefined =>
    state.status === 'failed' && state.source === source ? state.message : undefined;
  const fileError = getError('file');

  return (
    <>
      <Card title="Import a spreadsheet">
        <Text color="textMuted">
          Give each message a row. Rows with the same category and title become versions of one
          item.
        </Text>
        <ExampleTable />
        <Text variant="caption" color="textMuted">
          Laid out another way? You can say which column is which.
        </Text>
        {fileError !== undefined && <Banner message={fileError} />}
        <Button
          label="Choose a file"
          icon={FileSpreadsheet}
          busy={loadingSource === 'file'}
          disabled={isDisabled}
          onPress={onChooseFile}
        />
        <Text variant="caption" color="textMuted" centered>
          {isOnline
            ? `Excel, CSV or TSV, up to ${formatFileSize(limits.importBytes)}. You see a preview first.`
            : 'Connect to the internet to import or export.'}
        </Text>
      </Card>
      <Card>
        <TextField
          label="Or paste cells or notes"
          placeholder="Paste here"
          hint="Put a blank line between notes. Each becomes a script."
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pastedText}
          error={getError('paste')}
          style={styles.pasteInput}
          onChangeText={onChangePastedText}
        />
        <Button
          label="Preview"
          variant="tinted"
          busy={loadingSource === 'paste'}
          disabled={isDisabled || pastedText.trim() === ''}
          onPress={onPreviewText}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({pasteInput: {minHeight: 104, maxHeight: 200}});
