import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import type {Item} from '../../services/generated/api';
import {createStyles, fonts, radius} from '../../theme';
import {NAME_TOKEN} from '../../utils/nameToken';
import {ItemThumbnail} from '../Library/ItemThumbnail';

interface Props {
  item: Item;
  body: string | undefined;
  recipientName: string;
}

/** The message as a chat bubble, with the name highlighted and the link's preview card below. */
export function MessagePreview({item, body, recipientName}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {body !== undefined && (
        <Text variant="message">
          {body.split(NAME_TOKEN).map((segment, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <Text variant="message" tone="warning" style={styles.name}>
                  {recipientName || NAME_TOKEN}
                </Text>
              )}
              {segment}
            </Fragment>
          ))}
        </Text>
      )}
      <View style={styles.linkCard}>
        {item.thumbnailPath ? (
          <ItemThumbnail type={item.type} path={item.thumbnailPath} width={76} height={48} />
        ) : (
          <Logo size={44} />
        )}
        <View style={styles.linkTexts}>
          <Text variant="captionStrong" numberOfLines={2}>
            {item.recipientTitle ?? item.title}
          </Text>
          <Text variant="caption" color="textMuted">
            Your tracked link
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    gap: 12,
    padding: 16,
    borderRadius: radius.panel,
    borderBottomRightRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
  name: {fontFamily: fonts.semiBold, backgroundColor: colors.tones.warning.fill},
  linkCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  linkTexts: {flex: 1},
}));
