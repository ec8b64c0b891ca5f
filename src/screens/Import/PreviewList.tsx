import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, CardSegment, DividedRows} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ListBody} from '../../components/ScreenBody';
import {Text} from '../../components/Text';
import type {ImportItem, RowProblem} from '../../services/generated/api';
import {formatCount} from '../../utils/text';
import {describeMapping, needsCategory} from './mappingForm';
import {ImportItemRow, ProblemRow} from './PreviewRows';
import {
  describeContents,
  describeOutcome,
  getInitialSection,
  splitPreview,
  type SectionName,
} from './previewSections';
import {SectionTabs} from './SectionTabs';
import type {ImportDraft} from './useImportDraft';

const sectionTexts: Record<SectionName, {heading: string; emptyMessage: string}> = {
  additions: {heading: 'To add', emptyMessage: 'There is nothing new to add.'},
  existing: {heading: 'Already in your library', emptyMessage: 'None of these is there yet.'},
  problems: {heading: 'Rows to fix', emptyMessage: 'None. Every row looks good.'},
};

interface Props {
  draft: ImportDraft;
  isOnline: boolean;
  isImporting: boolean;
  errorMessage: string | undefined;
  onConfirm: () => void;
  onRemap: () => void;
  onBack: () => void;
}

export function PreviewList({
  draft: {name, preview},
  isOnline,
  isImporting,
  errorMessage,
  onConfirm,
  onRemap,
  onBack,
}: Props): ReactElement {
  const sections = useMemo(() => splitPreview(preview), [preview]);
  const [sectionName, setSectionName] = useState(getInitialSection(sections));
  const rows: (ImportItem | RowProblem)[] = sections[sectionName];
  const {heading, emptyMessage} = sectionTexts[sectionName];
  const {skippedSheetNames} = preview;

  const summary = (
    <Card style={styles.summary}>
      <DividedRows>
        <ListRow
          title={name}
          subtitle={describeContents(preview)}
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        />
        <ListRow
          title={needsCategory(preview.mapping) ? 'Columns and category' : 'Columns'}
          subtitle={describeMapping(preview.mapping)}
          leading={<IconTile icon={Columns3} tone="info" />}
          onPress={isImporting ? undefined : onRemap}
        />
      </DividedRows>
      <SectionTabs sections={sections} selectedName={sectionName} onSelect={setSectionName} />
      <Text color="textMuted">{describeOutcome(sections)}</Text>
      {skippedSheetNames.length > 0 && (
        <Banner
          tone="warning"
          message={`We skip the sheets whose columns we don't recognize: ${skippedSheetNames.join(', ')}`}
        />
      )}
      {errorMessage !== undefined && <Banner message={errorMessage} />}
      {sections.additions.length > 0 ? (
        <Button
          label={`Import ${formatCount(sections.additions.length, 'item')}`}
          busy={isImporting}
          disabled={!isOnline}
          onPress={onConfirm}
        />
      ) : (
        <Button label="Start over" variant="tinted" onPress={onBack} />
      )}
    </Card>
  );

  return (
    <ListBody
      data={rows}
      ListHeaderComponent={summary}
      ListEmptyComponent={
        <Card title={heading}>
          <Text color="textMuted">{emptyMessage}</Text>
        </Card>
      }
      renderItem={({item: row, index}) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          heading={
            <Text variant="heading" role="heading">
              {heading}
            </Text>
          }>
          {'status' in row ? <ImportItemRow item={row} /> : <ProblemRow problem={row} />}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({summary: {paddingTop: 8}});
