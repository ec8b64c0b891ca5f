import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import type {Item} from '../../services/generated/api';
import {fillText, type PlaceholderValues} from '../../services/generated/placeholders';
import {createStyles, fonts, getMaxFontScale, radius} from '../../theme';
import {hasPoster} from '../ItemPreview/ItemPoster';
import {ItemThumbnail} from '../Library/ItemThumbnail';

/** A placeholder, or the whole web address that it is part of, where its value is encoded. */
const FILLED_PART = /((?:https?:\/\/|www\.)\S*\{\w+\}\S*|\{\w+\}(?:[/?]\w\S*)?)/;

interface Props {
  item: Item;
  body: string | undefined;
  values: PlaceholderValues;
}

function HighlightedValue({text}: {text: string}): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="message"
      tone="warning"
      maxFontSizeMultiplier={getMaxFontScale(text)}
      style={styles.value}>
      {text}
    </Text>
  );
}

/** A placeholder without a value stays visible, so that the user sees what it asks for. */
function FilledMessage({body, values}: {body: string; values: PlaceholderValues}): ReactElement {
  return (
    <Text variant="message">
      {body
        .split(FILLED_PART)
        .map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <HighlightedValue key={index} text={fillText(part, values) || part} />
          ),
        )}
    </Text>
  );
}

/** The message as a chat bubble, with the link's preview card unless the poster shows it already. */
export function MessagePreview({item, body, values}: Props): ReactElement | null {
  const styles = useStyles();
  const showsLinkCard = !item.isTeamOnly && !(hasPoster(item) && body);
  // Preview cards never carry the recipient's name.
  const cardTitle = fillText(item.recipientTitle ?? item.title, {...values, first_name: null});
  if (!body && !showsLinkCard) {
    return null;
  }
  return (
    <View style={styles.bubble}>
      {body !== undefined && <FilledMessage body={body} values={values} />}
      {showsLinkCard && (
        <View style={styles.linkCard}>
          {item.thumbnailPath ? (
            <ItemThumbnail type={item.type} path={item.thumbnailPath} width={76} height={48} />
          ) : (
            <Logo size={44} />
          )}
          <View style={styles.linkTexts}>
            <Text variant="captionStrong" numberOfLines={2}>
              {cardTitle}
            </Text>
            <Text variant="caption" color="textMuted">
              Your tracked link
            </Text>
          </View>
        </View>
      )}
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
  value: {fontFamily: fonts.semiBold, backgroundColor: colors.tones.warning.fill},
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
