import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';

export function TryItCard({instruction}: {instruction: string}): ReactElement {
  return (
    <Card title="Try it">
      <Text color="textMuted">{instruction}</Text>
      <TextField
        label="Practice message"
        placeholder="Tap here, then pick a script"
        hint="No one receives this. The link is real, and you can remove it in Shares."
        multiline
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({input: {minHeight: 96}});
