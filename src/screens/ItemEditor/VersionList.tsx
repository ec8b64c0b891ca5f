import {useFormikContext} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/DialogProvider';
import {limits} from '../../services/generated/limits';
import {createEmptyVersion, type ItemFormValues} from './itemForm';
import {VersionCard} from './VersionCard';

export function VersionList(): ReactElement {
  const dialogs = useDialogs();
  const {values, setFieldValue} = useFormikContext<ItemFormValues>();
  const {versions} = values;
  const canRemove = values.type !== 'script' || versions.length > 1;

  async function removeVersion(index: number): Promise<void> {
    const isConfirmed =
      !versions[index]?.body.trim() ||
      (await dialogs.confirm({
        title: 'Remove this version?',
        message: 'Its message will be gone once you save.',
        confirmLabel: 'Remove version',
      }));
    if (isConfirmed) {
      await setFieldValue(
        'versions',
        versions.filter((_, otherIndex) => otherIndex !== index),
      );
    }
  }

  return (
    <>
      {versions.map((_, index) => (
        <VersionCard
          key={index}
          index={index}
          onRemove={canRemove ? () => removeVersion(index) : undefined}
        />
      ))}
      {versions.length < limits.versionsPerItem && (
        <Button
          label={versions.length > 0 ? 'Add a version' : 'Add a message'}
          icon={Plus}
          variant="surface"
          onPress={() => setFieldValue('versions', [...versions, createEmptyVersion(versions)])}
        />
      )}
    </>
  );
}
