import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePlatform} from '../../hooks/useEnvironment';
import type {Team} from '../../services/generated/api';
import {verifyRequest} from '../../services/lostReply';
import {getErrorMessage} from '../../services/problem';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {useRegenerateInviteMutation} from '../../services/teams/teams.api';
import {createStyles, metrics, radius} from '../../theme';

export function InviteCard({team}: {team: Team}): ReactElement | null {
  const styles = useStyles();
  const {clipboard, shareSheet} = usePlatform();
  const [regenerateInvite] = useRegenerateInviteMutation();
  const [fetchAccount] = useLazyGetAccountQuery();
  const [runRegeneration, isRegenerating] = useConfirmedAction();
  const {name, joinCode, inviteUrl} = team;
  if (joinCode === null || inviteUrl === null) {
    return null;
  }

  function copyText(text: string, message: string): void {
    clipboard.setText(text);
    showSuccessToast(message);
  }

  function shareInvite(): Promise<unknown> {
    // The link comes last, because iPhones preview only a link that starts or ends a message.
    const text = `Join ${name} on Pitchkey with the code ${joinCode}, or tap this link:\n\n${inviteUrl}`;
    return shareSheet.shareText(text).catch(error => showErrorToast(getErrorMessage(error)));
  }

  function confirmRegeneration(): Promise<void> {
    return runRegeneration({
      title: 'Replace the code and link?',
      message: 'The current ones stop working at once. People who already joined stay on the team.',
      confirmLabel: 'Replace them',
      perform: () =>
        verifyRequest(
          regenerateInvite(),
          async () => (await fetchAccount().unwrap()).team?.joinCode !== joinCode,
        ),
      successMessage: 'You have a new code and link.',
    });
  }

  return (
    <Card title={`Invite to ${name}`} style={styles.card}>
      <View style={styles.panel}>
        <View style={styles.row}>
          <View style={styles.value}>
            <Text variant="caption" color="textMuted">
              Team code
            </Text>
            <Text
              variant="headline"
              aria-label={Array.from(joinCode).join(' ')}
              maxFontSizeMultiplier={metrics.barFontScale}
              style={styles.code}>
              {joinCode}
            </Text>
          </View>
          <IconButton
            icon={Copy}
            label="Copy code"
            color="link"
            onPress={() => copyText(joinCode, 'Code copied.')}
          />
        </View>
        <Divider />
        <View style={styles.row}>
          <View style={styles.value}>
            <Text variant="caption" color="textMuted">
              Invite link
            </Text>
            <Text variant="control" numberOfLines={1}>
              {inviteUrl.replace(/^https?:\/\//, '')}
            </Text>
          </View>
          <IconButton
            icon={Copy}
            label="Copy link"
            color="link"
            onPress={() => copyText(inviteUrl, 'Link copied.')}
          />
        </View>
      </View>
      <Button label="Share invite" icon={Share2} disabled={isRegenerating} onPress={shareInvite} />
      <Button
        label="Get a new code"
        variant="plain"
        icon={RefreshCw}
        busy={isRegenerating}
        onPress={confirmRegeneration}
      />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {paddingBottom: 12},
  panel: {paddingHorizontal: 16, borderRadius: radius.panel, backgroundColor: colors.surfaceMuted},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -10, paddingVertical: 12},
  value: {flex: 1},
  code: {letterSpacing: 5},
}));
