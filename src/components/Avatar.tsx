import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, type Tone} from '../theme';
import {getInitials} from '../utils/text';
import {IconTile} from './IconTile';
import {PublicPicture} from './PublicPicture';
import {Text} from './Text';

const TONES: Tone[] = ['info', 'accent', 'success', 'warning', 'danger'];

function selectTone(name: string): Tone {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[codeSum % TONES.length] ?? 'info';
}

interface Props {
  name: string | null;
  /** A member's photo. The initials show while it loads, and if it cannot. */
  photoPath?: string | null;
  size?: number;
  /** Defaults to a tone that is stable for `name`. */
  tone?: Tone;
}

export function Avatar({name, photoPath, size = 44, tone}: Props): ReactElement {
  const {tones} = useColors();
  if (!name) {
    return <IconTile icon={User} tone="neutral" size={size} round />;
  }
  const {text, fill} = tones[tone ?? selectTone(name)];
  const shape = {width: size, height: size, borderRadius: size / 2};
  const textStyle = {color: text, fontSize: size * 0.37, lineHeight: size * 0.6};
  return (
    <View aria-hidden style={[styles.avatar, shape, {backgroundColor: fill}]}>
      <Text variant="label" allowFontScaling={false} style={textStyle}>
        {getInitials(name)}
      </Text>
      {!!photoPath && <PublicPicture path={photoPath} style={[StyleSheet.absoluteFill, shape]} />}
    </View>
  );
}

const styles = StyleSheet.create({avatar: {alignItems: 'center', justifyContent: 'center'}});
