import {useField} from 'formik';
import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {FormSheet} from '../../components/connected/FormSheet';
import {Field} from '../../components/Field';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import {showSuccessToast} from '../../components/toast';
import type {Report, ReportReason} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useCreateReportMutation} from '../../services/reports/reports.api';
import {createTextSchema} from '../../utils/validation';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  misleading: 'Misleading',
  offensive: 'Offensive',
  other: 'Something else',
};

const validationSchema = object({
  reason: string().required('Choose a reason.'),
  details: createTextSchema('The description', limits.reportDetailsLength),
});

function ReasonField(): ReactElement {
  const [{value}, {error, touched}, {setValue}] = useField<string>('reason');
  return (
    <Field label="What's wrong?" error={touched ? error : undefined}>
      <View role="tablist" style={styles.reasons}>
        {Object.entries(REASON_LABELS).map(([reason, label]) => (
          <Chip
            key={reason}
            label={label}
            selected={reason === value}
            onPress={() => setValue(reason)}
          />
        ))}
      </View>
    </Field>
  );
}

interface Props extends Pick<Report, 'kind' | 'id'> {
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({kind, id, ...sheetProps}: Props): ReactElement {
  const [createReport] = useCreateReportMutation();
  return (
    <FormSheet
      {...sheetProps}
      key={id}
      title={`Report this ${kind}`}
      saveLabel="Send report"
      savedValues={{reason: '', details: ''}}
      validationSchema={validationSchema}
      onSave={async ({reason, details}) => {
        await createReport({kind, id, reason: reason as ReportReason, details}).unwrap();
        showSuccessToast('Thanks. Your report was sent.');
      }}>
      <Text color="textMuted">
        It goes to the people who run Pitchkey, with your email address. Your team isn't told.
      </Text>
      <ReasonField />
      <FormTextField
        name="details"
        label="Tell us more"
        optional
        multiline
        style={styles.details}
      />
    </FormSheet>
  );
}

export function ReportItemButton({itemId}: {itemId: string}): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Button
        label="Report this item"
        icon={Flag}
        variant="surface"
        tone="neutral"
        compact
        onPress={() => setIsReporting(true)}
      />
      <ReportSheet
        kind="item"
        id={itemId}
        visible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  details: {minHeight: 88},
});
