import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  type FlatListProps,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {metrics, useColors} from '../theme';

/** Keeps the button below a focused field visible too. */
const KEYBOARD_CLEARANCE = 96;

/** Rows of 68 points that fill a phone's screen between the header and the tab bar. */
const INITIAL_ROW_COUNT = 9;

interface RefreshProps {
  /** Enables pull to refresh. The indicator stays until the returned promise settles. */
  onRefresh?: () => PromiseLike<unknown>;
}

function useRefreshControl(
  onRefresh: RefreshProps['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.onBrand}
        colors={[colors.primary]}
      />
    )
  );
}

/** The padding that keeps scrolled content clear of the tab bar or the home indicator. */
export function useBodyPadding(): ViewStyle {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    paddingTop: 16,
    paddingHorizontal: metrics.gutter,
    paddingBottom: (tabBarHeight ?? insets.bottom) + 16,
  };
}

export function ScrollBody({
  onRefresh,
  children,
}: RefreshProps & {children: ReactNode}): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useBodyPadding(), styles.stack]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

export function ListBody<Row>({
  onRefresh,
  ...props
}: RefreshProps & Omit<FlatListProps<Row>, 'onRefresh'>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useBodyPadding()}
      ListHeaderComponentStyle={styles.listHeader}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  stack: {gap: metrics.gutter},
  listHeader: {gap: metrics.gutter, marginBottom: metrics.gutter},
});
