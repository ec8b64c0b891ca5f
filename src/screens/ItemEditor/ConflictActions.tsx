import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/DialogProvider';

interface Props {
  onOverwrite: () => void;
  onLoad: () => void;
}

export function ConflictActions({onOverwrite, onLoad}: Props): ReactElement {
  const dialogs = useDialogs();

  async function confirmLoading(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'The other change will replace what you entered here.',
      confirmLabel: 'Discard and load',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      onLoad();
    }
  }

  return (
    <>
      <Banner
        tone="warning"
        message="This item was changed somewhere else after you opened it. Your text is still here."
      />
      <Button label="Save mine over it" onPress={onOverwrite} />
      <Button label="Load the other change" variant="tinted" onPress={confirmLoading} />
    </>
  );
}
