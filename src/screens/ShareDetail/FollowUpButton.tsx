import Send from 'lucide-react-native/icons/send';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useFollowUp} from '../../hooks/useFollowUp';
import type {Share} from '../../services/generated/api';

export function FollowUpButton({share}: {share: Share}): ReactElement {
  const sendFollowUp = useFollowUp();
  const [isSending, setIsSending] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSending(true);
    await sendFollowUp({...share, shareId: share.id});
    setIsSending(false);
  }

  return <Button label="Send a follow-up" icon={Send} busy={isSending} onPress={handlePress} />;
}
