import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {Markdown} from '../../components/Markdown';
import {FormTextField} from '../../components/TextField';
import {limits} from '../../services/generated/limits';
import {formatCharacterCount} from '../../utils/text';

const MODES = [
  {value: 'write', label: 'Write'},
  {value: 'preview', label: 'Preview'},
];

export function GuideCard(): ReactElement {
  const [{value: guideBody}, {error}] = useField<string>('guideBody');
  const [isPreviewChosen, setIsPreviewChosen] = useState(false);
  const canPreview = guideBody.trim() !== '' && !error;
  const showsPreview = isPreviewChosen && canPreview;
  const characterCount = formatCharacterCount(guideBody, limits.guideBodyLength);
  return (
    <Card>
      {showsPreview ? (
        <Markdown source={guideBody} />
      ) : (
        <FormTextField
          name="guideBody"
          label="Guide"
          placeholder={'## How it works\n\n1. First, …'}
          multiline
          hint={`Use ## for a heading, - for a list and **stars** for bold. ${characterCount}.`}
          style={styles.input}
        />
      )}
      {canPreview && (
        <ChipTabs
          options={MODES}
          value={showsPreview ? 'preview' : 'write'}
          onChange={mode => setIsPreviewChosen(mode === 'preview')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({input: {minHeight: 220, maxHeight: 320}});
