import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {openUrl} from '../../components/openUrl';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useEnvironment} from '../../hooks/useEnvironment';
import {metrics} from '../../theme';

function PageLink({label, path}: {label: string; path: string}): ReactElement {
  const {apiBaseUrl} = useEnvironment();
  return (
    <Touchable role="link" style={styles.link} onPress={() => openUrl(apiBaseUrl + path)}>
      <Text variant="captionStrong" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

/** `introduction`, above a line that reads "Terms of Use and Privacy Policy". */
export function LegalLinks({introduction}: {introduction: string}): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textMuted" centered>
        {introduction}
      </Text>
      <View style={styles.links}>
        <PageLink label="Terms of Use" path="/terms" />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <PageLink label="Privacy Policy" path="/privacy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets reach past their text, over the introduction and the space below.
  notice: {marginBottom: -12},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -10,
  },
  link: {minHeight: metrics.touchTarget, justifyContent: 'center', paddingHorizontal: 4},
});
