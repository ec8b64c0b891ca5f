import {useState, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {createStyles, metrics} from '../../theme';

/** On a shorter screen, the introduction shrinks so that the form's button stays in view. */
const MIN_HEIGHT_FOR_FULL_HERO = 700;

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function SignInLayout({title, subtitle, children}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isCompact = height < MIN_HEIGHT_FOR_FULL_HERO;
  const [heroBottom, setHeroBottom] = useState(height / 2);
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <Gradient solidHeight={insets.top + heroBottom} fadeHeight={0.4 * height} />
      <KeyboardAwareScrollView
        bottomOffset={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + metrics.gutter}]}>
        <View
          style={styles.hero}
          onLayout={({nativeEvent: {layout}}) => setHeroBottom(layout.y + layout.height)}>
          <Logo size={isCompact ? 48 : 68} />
          <Text
            variant={isCompact ? 'headline' : 'display'}
            color="onBrand"
            maxFontSizeMultiplier={metrics.barFontScale}>
            The right words, one tap away.
          </Text>
          {!isCompact && (
            <Text variant="message" color="onBrand" maxFontSizeMultiplier={metrics.barFontScale}>
              Your team's best messages, in every app you type in.
            </Text>
          )}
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
    maxWidth: 340,
    gap: 12,
    marginVertical: 'auto',
    paddingHorizontal: 20,
    paddingVertical: 20,
  },
  card: {gap: 16, paddingVertical: 24, borderBottomRightRadius: 8},
}));
