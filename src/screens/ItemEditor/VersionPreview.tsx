import Link from 'lucide-react-native/icons/link';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ChipTabs} from '../../components/Chip';
import {Text} from '../../components/Text';
import {fillText} from '../../services/generated/placeholders';
import {createStyles, radius} from '../../theme';
import {splitLinks} from '../Feed/splitLinks';
import {previewModes, useTextPreview, type PreviewMode} from './useTextPreview';

/** The message as it is sent, if a placeholder changes it, and the notice about an earlier link. */
export function VersionPreview({body}: {body: string}): ReactElement {
  const styles = useStyles();
  const [mode, setMode] = useState<PreviewMode>('named');
  const {savedText, values} = useTextPreview(body, mode);
  const message = fillText(savedText, values);
  return (
    <>
      {message !== savedText && (
        <View style={styles.preview}>
          <Text variant="label">Preview</Text>
          <ChipTabs options={previewModes} value={mode} onChange={setMode} />
          <View style={styles.bubble}>
            {message !== '' && <Text variant="message">{message}</Text>}
            <Text variant="caption" color="textMuted">
              Your tracked link goes here.
            </Text>
          </View>
        </View>
      )}
      {splitLinks(message).some(part => part.url) && (
        <Banner
          tone="warning"
          icon={Link}
          message="This has a link before your tracked link. Chat apps preview the first link, and its opens aren't tracked. A button on the page avoids both."
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  preview: {gap: 4},
  bubble: {
    gap: 8,
    padding: 16,
    borderRadius: radius.panel,
    borderBottomRightRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
