import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useStore';
import {selectUnsavedPostText} from '../../services/unsavedText/unsavedText.slice';
import {createStyles, metrics, radius} from '../../theme';

interface Props {
  onWrite: () => void;
  onRecord: () => void;
}

export function ComposerBar({onWrite, onRecord}: Props): ReactElement {
  const styles = useStyles();
  const unsavedText = useAppSelector(selectUnsavedPostText);
  return (
    <View style={styles.bar}>
      <Touchable style={styles.prompt} onPress={onWrite}>
        <Text
          color={unsavedText ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={metrics.barFontScale}>
          {unsavedText ? `Draft: ${unsavedText}` : 'Share an update'}
        </Text>
      </Touchable>
      <IconButton
        icon={Mic}
        label="Record a voice note"
        color="link"
        style={styles.recordButton}
        onPress={onRecord}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 4,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  prompt: {flex: 1, minHeight: metrics.controlHeight, justifyContent: 'center', paddingLeft: 18},
  recordButton: {backgroundColor: colors.tones.info.fill},
}));
