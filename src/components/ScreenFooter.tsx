import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, metrics} from '../theme';

/** Keeps the main action in view below a long body. It scrolls if large text makes it tall. */
export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, metrics.gutter);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.footer}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  content: {gap: 8, padding: metrics.gutter},
}));
