import {FormikProvider} from 'formik';
import PanelTop from 'lucide-react-native/icons/panel-top';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {Card} from '../../components/Card';
import {Chip, ChipRow, ChipTabs} from '../../components/Chip';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {selectCategories} from '../../services/library/library.slice';
import type {ImportOptions} from '../../services/spreadsheets/imports.api';
import {createTextSchema} from '../../utils/validation';
import {ColumnCard} from './ColumnCard';
import {assignRole, convertToOptions, needsCategory, type MappingValues} from './mappingForm';
import type {ImportDraft} from './useImportDraft';

const LAYOUTS = [
  {value: 'table', label: 'Columns'},
  {value: 'notes', label: 'Notes'},
] as const;

const validationSchema = object({
  categoryName: createTextSchema('The category name', limits.categoryNameLength),
});

interface Props {
  draft: ImportDraft;
  isOnline: boolean;
  /** Rejects if the server refuses the file. */
  onApply: (options: ImportOptions) => Promise<void>;
}

/** Shows the first rows, and lets the leader say which column is which. */
export function MappingStep({draft, isOnline, onApply}: Props): ReactElement {
  const {mapping} = draft.preview;
  const categories = useAppSelector(selectCategories);
  const form = useForm<MappingValues>({
    initialValues: {...mapping, categoryName: mapping.categoryName ?? ''},
    validationSchema,
    onSubmit: values => onApply(convertToOptions(values)),
  });
  const {values, setFieldValue} = form;
  const columns = values.layout === 'table' ? values.columns : [];
  const lacksContent =
    columns.length > 0 && !columns.some(role => ['message', 'url', 'guideText'].includes(role));

  return (
    <FormikProvider value={form}>
      <ScrollBody>
        <Card title={values.layout === 'table' ? 'Which column is which?' : 'Reading as notes'}>
          <Text color="textMuted">
            {values.layout === 'table'
              ? 'Choose what each column holds. Several message columns become versions of one item.'
              : 'Blank lines separate your notes. Each becomes a script, titled from its first line.'}
          </Text>
          {!/\.xlsx$/i.test(draft.name) && (
            <ChipTabs
              options={LAYOUTS}
              value={values.layout}
              onChange={layout => setFieldValue('layout', layout)}
            />
          )}
          {columns.length > 0 && (
            <SwitchRow
              icon={PanelTop}
              tone="info"
              title="The first row names the columns"
              value={values.hasHeader}
              onChange={hasHeader => setFieldValue('hasHeader', hasHeader)}
            />
          )}
        </Card>
        {columns.map((role, index) => (
          <ColumnCard
            key={index}
            index={index}
            cells={mapping.sampleRows.map(cells => cells[index] ?? '')}
            hasHeader={values.hasHeader}
            role={role}
            onChange={newRole => setFieldValue('columns', assignRole(columns, index, newRole))}
          />
        ))}
        {needsCategory(values) && (
          <Card>
            <FormTextField
              name="categoryName"
              label="Add them to"
              placeholder="Category name"
              hint="One of your categories, or a new one."
            />
            <ChipRow>
              {categories.map(({id, name}) => (
                <Chip key={id} label={name} onPress={() => setFieldValue('categoryName', name)} />
              ))}
            </ChipRow>
          </Card>
        )}
      </ScrollBody>
      <ScreenFooter>
        <SubmitButton
          form={form}
          label={lacksContent ? 'Choose the message column' : 'Show the preview'}
          disabled={!isOnline || lacksContent}
        />
      </ScreenFooter>
    </FormikProvider>
  );
}
