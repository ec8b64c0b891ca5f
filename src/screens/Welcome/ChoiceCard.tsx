import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useIsTextLarge} from '../../theme';

interface Props extends IconAppearance {
  title: string;
  message: string;
  /** The button that makes the choice. */
  children: ReactNode;
}

export function ChoiceCard({title, message, children, ...appearance}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <View style={styles.summary}>
        {!isTextLarge && <IconTile {...appearance} size={56} />}
        <View style={styles.texts}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: 16},
  texts: {flex: 1, gap: 2},
});
