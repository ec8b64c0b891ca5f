import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {openUrl} from '../../components/openUrl';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ContactDetail} from '../../services/generated/api';
import {createStyles, getMaxFontScale, metrics, radius, useShowsAvatars} from '../../theme';
import {formatCount} from '../../utils/text';
import {chatAppNames} from './describeContact';

interface Props {
  contact: ContactDetail;
  onEdit: () => void;
}

export function ProfileCard({contact, onEdit}: Props): ReactElement {
  const styles = useStyles();
  const showsAvatar = useShowsAvatars();
  const {name, label, note, chat, shareCount} = contact;
  const shareText = shareCount > 0 ? formatCount(shareCount, 'share') : 'Nothing sent yet';
  return (
    <Card>
      <View style={styles.identity}>
        <View style={styles.person}>
          {showsAvatar && <Avatar name={name} size={56} />}
          <View style={styles.texts}>
            <Text variant="header" maxFontSizeMultiplier={getMaxFontScale(name)}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {label ? `${label} · ${shareText}` : shareText}
            </Text>
          </View>
        </View>
        {chat && (
          <Button
            label={chatAppNames[chat.app]}
            icon={MessageCircle}
            variant="tinted"
            compact
            style={styles.chatButton}
            onPress={() => openUrl(chat.url)}
          />
        )}
      </View>
      <Touchable accessibilityHint="Edits the note" style={styles.note} onPress={onEdit}>
        <Text variant={note ? 'body' : 'control'} color={note ? 'text' : 'link'}>
          {note ?? 'Add a note'}
        </Text>
        <Text variant="caption" color="textMuted">
          Only you see this note
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    rowGap: 12,
  },
  // A long name takes the line, and the chat button moves below it.
  person: {flexGrow: 100, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flexShrink: 1},
  chatButton: {flexGrow: 1, paddingHorizontal: 12, gap: 6},
  note: {
    minHeight: metrics.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
