import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {Field} from '../../components/Field';
import {Markdown} from '../../components/Markdown';
import {Text} from '../../components/Text';
import {limits} from '../../services/generated/limits';
import {fillMarkdown} from '../../services/generated/placeholders';
import {formatCharacterCount} from '../../utils/text';
import {TemplateField} from '../MemberFields/TemplateField';
import {previewModes, useTextPreview, type PreviewMode} from './useTextPreview';

const MODES = [
  {value: 'write', label: 'Write'},
  {value: 'preview', label: 'Preview'},
];

function GuidePreview(): ReactElement {
  const [{value: guideBody}, {error, touched}] = useField<string>('guideBody');
  const [mode, setMode] = useState<PreviewMode>('named');
  const {savedText, values} = useTextPreview(guideBody, mode);
  const markdown = fillMarkdown(savedText, values);
  return (
    <Field label="Guide" error={touched ? error : undefined}>
      {markdown !== savedText && (
        <ChipTabs options={previewModes} value={mode} onChange={setMode} />
      )}
      {markdown ? (
        <Markdown source={markdown} />
      ) : (
        <Text color="textMuted">Nothing to preview yet.</Text>
      )}
    </Field>
  );
}

export function GuideCard(): ReactElement {
  const [{value: guideBody}] = useField<string>('guideBody');
  const [mode, setMode] = useState('write');
  const characterCount = formatCharacterCount(guideBody, limits.guideBodyLength);
  return (
    <Card>
      <ChipTabs options={MODES} value={mode} onChange={setMode} />
      {mode === 'preview' ? (
        <GuidePreview />
      ) : (
        <TemplateField
          name="guideBody"
          label="Guide"
          placeholder={'## How it works\n\n1. First, …'}
          multiline
          hint={`Use ## for a heading, - for a list and **stars** for bold. ${characterCount}.`}
          style={styles.input}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({input: {minHeight: 220, maxHeight: 320}});
