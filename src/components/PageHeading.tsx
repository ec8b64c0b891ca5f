import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../theme';
import {Text} from './Text';

/** A screen's opening heading, drawn on the gradient. */
export function PageHeading({title, subtitle}: {title: string; subtitle: string}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text
        variant="headline"
        color="onBrand"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={metrics.barFontScale}>
        {title}
      </Text>
      <Text
        variant="message"
        color="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={metrics.barFontScale}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({heading: {paddingHorizontal: 12, paddingVertical: 8}});
