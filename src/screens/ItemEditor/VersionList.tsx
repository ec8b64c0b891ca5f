import {useFormikContext} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {limits} from '../../services/generated/limits';
import {createEmptyVersion, type ItemFormValues} from './itemForm';
import {VersionCard} from './VersionCard';

export function VersionList(): ReactElement {
  const [runAction] = useConfirmedAction();
  const {values, setFieldValue} = useFormikContext<ItemFormValues>();
  const {versions} = values;
  const canRemove = values.type !== 'script' || versions.length > 1;

  async function removeVersion(index: number): Promise<void> {
    await runAction({
      title: 'Remove this version?',
      message: 'Its message will be gone once you save.',
      confirmLabel: 'Remove version',
      skipsConfirmation: !versions[index]?.body.trim(),
      perform: () =>
        setFieldValue(
          'versions',
          versions.filter((_, otherIndex) => otherIndex !== index),
        ),
    });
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
