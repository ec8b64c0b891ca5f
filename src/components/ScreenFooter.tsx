import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, metrics} from '../theme';

interface Props {
  /** Rises with the keyboard. Only for a single button, because more would cover the focused field. */
  followsKeyboard?: boolean;
  children: ReactNode;
}

/** Keeps the main action in view below a long body. It scrolls if large text makes it tall. */
export function ScreenFooter({followsKeyboard = false, children}: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, metrics.gutter);
  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      offset={{opened: paddingBottom - metrics.gutter}}
      style={styles.footer}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    maxHeight: '50%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  content: {gap: 8, padding: metrics.gutter},
}));
