import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import type {ItemType} from '../../services/generated/api';
import {createStyles, radius, useColors} from '../../theme';
import {itemTypes} from './itemTypes';

interface Props {
  type: ItemType;
  path: string | null;
  /** A picture on this phone, shown instead of `path`. */
  localUri?: string;
  width: number;
  height: number;
}

/** The item's picture over its type's icon, which remains if there is none or it cannot load. */
export function ItemThumbnail({type, path, localUri, width, height}: Props): ReactElement {
  const styles = useStyles();
  const {icon: Icon, tone} = itemTypes[type];
  const {text, fill} = useColors().tones[tone];
  const {url} = useMediaUrl(path);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = localUri ?? url;
  return (
    <View aria-hidden style={[styles.frame, {width, height, backgroundColor: fill}]}>
      <Icon size={22} color={text} />
      {uri !== undefined && uri !== failedUri && (
        <Image source={{uri}} style={StyleSheet.absoluteFill} onError={() => setFailedUri(uri)} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // Outlines a white page on a white card.
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile - 2,
  },
}));
