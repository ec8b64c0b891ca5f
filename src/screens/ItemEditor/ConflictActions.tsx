import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';

interface Props {
  /** Says who changed the item. */
  message: string;
  onOverwrite: () => void;
  onLoad: () => void;
}

export function ConflictActions({message, onOverwrite, onLoad}: Props): ReactElement {
  const [runAction] = useConfirmedAction();

  async function confirmLoading(): Promise<void> {
    await runAction({
      title: 'Discard your changes?',
      message: 'The other change will replace what you entered here.',
      confirmLabel: 'Discard and load',
      cancelLabel: 'Keep editing',
      perform: onLoad,
    });
  }

  return (
    <>
      <Banner tone="warning" message={`${message} Your text is still here.`} />
      <Button label="Save mine over it" onPress={onOverwrite} />
      <Button label="Load the other change" variant="tinted" onPress={confirmLoading} />
    </>
  );
}
