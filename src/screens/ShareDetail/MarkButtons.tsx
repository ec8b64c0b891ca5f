import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import moment from 'moment';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {reportFailure, type MutationRequest} from '../../hooks/reportFailure';
import type {Share} from '../../services/generated/api';
import {
  useMarkConversionMutation,
  useMarkFollowUpMutation,
  useUnmarkConversionMutation,
  useUnmarkFollowUpMutation,
} from '../../services/shares/shares.api';
import {getTimeZone} from '../../utils/timeZone';

type RequestButtonProps = ComponentProps<typeof Button> & {sendRequest: () => MutationRequest};

function RequestButton({sendRequest, ...props}: RequestButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await reportFailure(sendRequest());
    setIsBusy(false);
  }
  return <Button {...props} busy={isBusy} onPress={handlePress} />;
}

export function MarkButtons({share, now}: {share: Share; now: number}): ReactElement {
  const {id, followedUpAt, convertedAt} = share;
  const [markFollowUp] = useMarkFollowUpMutation();
  const [unmarkFollowUp] = useUnmarkFollowUpMutation();
  const [markConversion] = useMarkConversionMutation();
  const [unmarkConversion] = useUnmarkConversionMutation();
  const canUndoConversion = convertedAt !== null && moment(convertedAt).isSameOrAfter(now, 'day');

  return (
    <>
      {followedUpAt ? (
        <RequestButton
          label="Undo follow-up"
          icon={Undo2}
          variant="surface"
          sendRequest={() => unmarkFollowUp(id)}
        />
      ) : (
        <RequestButton label="Mark followed up" icon={Check} sendRequest={() => markFollowUp(id)} />
      )}
      {convertedAt === null && (
        <RequestButton
          label="Mark converted"
          icon={Trophy}
          variant="surface"
          tone="success"
          sendRequest={() => markConversion(id)}
        />
      )}
      {canUndoConversion && (
        <RequestButton
          label="Undo conversion"
          icon={Undo2}
          variant="surface"
          sendRequest={() => unmarkConversion({id, timeZone: getTimeZone()})}
        />
      )}
    </>
  );
}
