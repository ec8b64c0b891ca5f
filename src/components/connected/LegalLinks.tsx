import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEnvironment} from '../../hooks/useEnvironment';
import {metrics, useIsTextLarge} from '../../theme';
import {openUrl} from '../openUrl';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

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
  const isTextLarge = useIsTextLarge();
  return (
    <View>
      <Text variant="caption" color="textMuted" centered>
        {introduction}
      </Text>
      <View style={[styles.links, isTextLarge ? styles.largeLinks : styles.smallLinks]}>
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
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Small text fills little of its touch target, so the targets overlap the space around them.
  smallLinks: {marginTop: -10, marginBottom: -12},
  largeLinks: {columnGap: 4},
  link: {minHeight: metrics.touchTarget, justifyContent: 'center', paddingHorizontal: 4},
});
