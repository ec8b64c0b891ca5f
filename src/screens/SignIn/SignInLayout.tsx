import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {createStyles, metrics} from '../../theme';

const HERO_BOTTOM_PADDING = 48;
/** Used for the gradient until the hero has been measured. */
const INITIAL_HERO_HEIGHT = 400;

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function SignInLayout({title, subtitle, children}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(INITIAL_HERO_HEIGHT);
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <Gradient solidHeight={insets.top + heroHeight - HERO_BOTTOM_PADDING} />
      <KeyboardAwareScrollView
        bottomOffset={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + metrics.gutter}]}>
        <View
          style={styles.hero}
          onLayout={({nativeEvent}) => setHeroHeight(nativeEvent.layout.height)}>
          <Logo size={68} />
          <Text variant="display" color="onBrand" maxFontSizeMultiplier={metrics.barFontScale}>
            The right words, one tap away.
          </Text>
          <Text variant="message" color="onBrand" maxFontSizeMultiplier={metrics.barFontScale}>
            Your team's best messages, in every app you type in.
          </Text>
        </View>
        <Card style={styles.card}>
          <View>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{subtitle}</Text>
          </View>
          {children}
        </Card>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, paddingHorizontal: metrics.gutter},
  hero: {
    flexGrow: 1,
    maxWidth: 340,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: HERO_BOTTOM_PADDING,
  },
  card: {gap: 16, paddingVertical: 24, borderBottomRightRadius: 8},
}));
