import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import moment from 'moment';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/toast';
import type {MutationRequest} from '../../hooks/reportFailure';
import {useAppDispatch} from '../../hooks/useStore';
import type {Share} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {
  useMarkConversionMutation,
  useMarkFollowUpMutation,
  useUnmarkConversionMutation,
  useUnmarkFollowUpMutation,
} from '../../services/shares/shares.api';
import {verifyShareEdit, type EditCheck} from '../../services/shares/verifyShareEdit';
import {getTimeZone} from '../../utils/timeZone';

interface MarkButtonProps extends ComponentProps<typeof Button> {
  shareId: string;
  sendRequest: () => MutationRequest;
  isEdited: EditCheck;
}

function MarkButton({shareId, sendRequest, isEdited, ...props}: MarkButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await dispatch(verifyShareEdit(shareId, sendRequest(), isEdited)).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
    setIsBusy(false);
  }
  return (
    <Button
      {...props}
      variant="surface"
      compact
      style={styles.button}
      busy={isBusy}
      onPress={handlePress}
    />
  );
}

export function MarkButtons({share, now}: {share: Share; now: number}): ReactElement {
  const {id, followedUpAt, convertedAt} = share;
  const [markFollowUp] = useMarkFollowUpMutation();
  const [unmarkFollowUp] = useUnmarkFollowUpMutation();
  const [markConversion] = useMarkConversionMutation();
  const [unmarkConversion] = useUnmarkConversionMutation();
  const canUndoConversion = convertedAt !== null && moment(convertedAt).isSameOrAfter(now, 'day');

  return (
    <View style={styles.buttons}>
      {followedUpAt ? (
        <MarkButton
          shareId={id}
          label="Undo follow-up"
          icon={Undo2}
          sendRequest={() => unmarkFollowUp(id)}
          isEdited={edited => edited?.followedUpAt === null}
        />
      ) : (
        <MarkButton
          shareId={id}
          label="Mark followed up"
          icon={Check}
          sendRequest={() => markFollowUp(id)}
          isEdited={edited => Boolean(edited?.followedUpAt)}
        />
      )}
      {convertedAt === null && (
        <MarkButton
          shareId={id}
          label="Mark converted"
          icon={Trophy}
          tone="success"
          sendRequest={() => markConversion(id)}
          isEdited={edited => Boolean(edited?.convertedAt)}
        />
      )}
      {canUndoConversion && (
        <MarkButton
          shareId={id}
          label="Undo conversion"
          icon={Undo2}
          sendRequest={() => unmarkConversion({id, timeZone: getTimeZone()})}
          isEdited={edited => edited?.convertedAt === null}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, gap: 6, paddingHorizontal: 8},
});
