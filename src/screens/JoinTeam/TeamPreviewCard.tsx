import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Rect} from 'react-native-svg';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PageHeading} from '../../components/PageHeading';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {InvitePreview} from '../../services/generated/api';
import {formatCount} from '../../utils/text';

interface Props {
  preview: InvitePreview;
  actionLabel: string;
  errorMessage?: string;
  isBusy: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

function InviteHeading(): ReactElement {
  return <PageHeading title="You're invited" subtitle="Check that this is your team." />;
}

export function TeamPreviewCard({
  preview,
  actionLabel,
  errorMessage,
  isBusy,
  onAccept,
  onDecline,
}: Props): ReactElement {
  return (
    <>
      <InviteHeading />
      <Card style={styles.card}>
        <View style={styles.team}>
          <Avatar name={preview.teamName} size={88} tone="info" />
          <View>
            <Text variant="title" role="heading" centered>
              {preview.teamName}
            </Text>
            {preview.leaderName !== null && (
              <Text color="textMuted" centered>
                Led by {preview.leaderName}
              </Text>
            )}
          </View>
          <Badge icon={Users} tone="neutral" label={formatCount(preview.memberCount, 'member')} />
        </View>
        {errorMessage !== undefined && <Banner message={errorMessage} />}
        <Button label={actionLabel} busy={isBusy} onPress={onAccept} />
        <Button
          label="Use a different code"
          variant="plain"
          disabled={isBusy}
          onPress={onDecline}
        />
      </Card>
    </>
  );
}

export function TeamPreviewSkeleton(): ReactElement {
  return (
    <>
      <InviteHeading />
      <Card>
        <Skeleton height={274}>
          <Circle cx="50%" cy={56} r={44} />
          <Rect x="25%" y={118} width="50%" height={18} rx={9} />
          <Rect x="30%" y={146} width="40%" height={12} rx={6} />
          <Rect y={222} width="100%" height={52} rx={26} />
        </Skeleton>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 12},
  team: {alignItems: 'center', gap: 12, paddingVertical: 12},
});
