import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Touchable} from '../components/Touchable';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {FeedContainer} from '../screens/Feed/FeedContainer';
import {useUnreadPostCount} from '../screens/Feed/useFeed';
import {HomeContainer} from '../screens/Home/HomeContainer';
import type {TabRoutes} from '../screens/routes';
import {SharesContainer} from '../screens/Shares/SharesContainer';
import {StatsContainer} from '../screens/Stats/StatsContainer';
import {selectIsTeamCreator} from '../services/session/onboarding.slice';
import {followUpEnded} from '../services/shares/followUp.slice';
import {selectReadyShareCount} from '../services/shares/shareQueue.slice';
import {createStyles, fonts, radius, typography, useColors} from '../theme';
import {LibraryStack} from './LibraryStack';
import {useNotificationNavigation} from './useNotificationNavigation';

const TAB_BAR_HEIGHT = 68;
const MAX_BADGE_COUNT = 9;
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabIcon({
  icon: Icon,
  color,
  focused,
}: {
  icon: LucideIcon;
  color: string;
  focused: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, focused && styles.focusedPill]}>
      <Icon size={22} color={color} />
    </View>
  );
}

/** A double tap on a footer button that closes its screen would otherwise open the tab below it. */
function renderTabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      style={props.style}
      onPress={props.onPress}>
      {props.children}
    </Touchable>
  );
}

function describeTab(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: props => <TabIcon icon={icon} {...props} />,
  };
}

function describeUnreadPosts(count: number): BottomTabNavigationOptions {
  if (count === 0) {
    return {};
  }
  const badge = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
  return {tabBarBadge: badge, tabBarAccessibilityLabel: `Feed, ${badge} unread`};
}

export function TabNavigator(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const readyShareCount = useAppSelector(selectReadyShareCount);
  const isTeamCreator = useAppSelector(selectIsTeamCreator);
  const unreadPostCount = useUnreadPostCount();
  useNotificationNavigation();
  return (
    <Tabs.Navigator
      initialRouteName={isTeamCreator ? 'LibraryTab' : undefined}
      screenListeners={{
        // Leaving the library ends the choice of a follow-up.
        state({data: {state}}) {
          if (state.routes[state.index]?.name !== 'LibraryTab') {
            dispatch(followUpEnded());
          }
        },
      }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.pill,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      <Tabs.Screen name="HomeTab" component={HomeContainer} options={describeTab('Home', House)} />
      <Tabs.Screen
        name="LibraryTab"
        component={LibraryStack}
        options={describeTab('Library', LibraryBig)}
      />
      <Tabs.Screen
        name="SharesTab"
        component={SharesContainer}
        options={{
          ...describeTab('Shares', Send),
          tabBarBadge: readyShareCount || undefined,
          tabBarBadgeStyle: styles.badge,
        }}
      />
      <Tabs.Screen
        name="FeedTab"
        component={FeedContainer}
        options={{
          ...describeTab('Feed', Megaphone),
          ...describeUnreadPosts(unreadPostCount),
          tabBarBadgeStyle: [styles.badge, styles.unreadBadge],
        }}
      />
      <Tabs.Screen
        name="StatsTab"
        component={StatsContainer}
        options={describeTab('Stats', ChartColumn)}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    position: 'absolute',
    paddingTop: 4,
    paddingHorizontal: 8,
    borderTopWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  pill: {width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16},
  badge: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    includeFontPadding: false,
    color: colors.onBrand,
    backgroundColor: colors.primary,
  },
  unreadBadge: {backgroundColor: colors.dangerFill},
  focusedPill: {backgroundColor: colors.tones.info.fill},
  label: {...typography.caption, fontFamily: fonts.medium, marginTop: 2},
}));
