import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, metrics, radius, useColors} from '../theme';
import {Gradient} from './Gradient';
import {Text} from './Text';

/** The space that the tallest `PageHeading` takes at the default text size. */
const HEADING_HEIGHT = 144;

export interface ScreenProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
  isOffline?: boolean;
  /** Usually one `ScrollBody` or `ListBody`. */
  children: ReactNode;
}

/** The header and gradient around every screen's content. */
export function Screen({title, leading, actions, isOffline, children}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const bodyTop = insets.top + metrics.headerHeight + (isOffline ? metrics.offlineNoticeHeight : 0);
  return (
    <View style={styles.screen}>
      <Gradient
        solidHeight={bodyTop + HEADING_HEIGHT * Math.min(fontScale, metrics.barFontScale)}
      />
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View style={styles.bar}>
          {leading ?? <View style={styles.titleIndent} />}
          <Text
            variant="header"
            color="onBrand"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={metrics.barFontScale}
            style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        {isOffline && (
          <View role="alert" aria-live="polite" style={styles.offlineNotice}>
            <WifiOff size={14} color={colors.tones.warning.text} />
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={metrics.barFontScale}
              style={styles.offlineText}>
              You're offline
            </Text>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.header,
  },
  bar: {
    height: metrics.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 12,
  },
  titleIndent: {width: 8},
  title: {flex: 1},
  offlineNotice: {
    height: metrics.offlineNoticeHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.tones.warning.fill,
  },
  offlineText: {color: colors.tones.warning.text},
}));
