import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';

interface Props {
  /** The text belongs to a new item whose save succeeded without a reply. */
  isCreated: boolean;
  onDiscard: () => void;
}

export function RestoredTextBanner({isCreated, onDiscard}: Props): ReactElement {
  const [runAction] = useConfirmedAction();

  async function confirmDiscard(): Promise<void> {
    await runAction({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      perform: onDiscard,
    });
  }

  return (
    <Banner
      tone="info"
      icon={RotateCcwClock}
      message={
        isCreated
          ? 'This item is in your library. Saving again updates it.'
          : 'We kept your unsaved text.'
      }
      action={<Button label="Discard" variant="plain" tone="info" onPress={confirmDiscard} />}
    />
  );
}
