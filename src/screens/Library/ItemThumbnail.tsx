import {useState, type ReactElement, type ReactNode} from 'react';
import {Image, StyleSheet, View, type DimensionValue, type ViewStyle} from 'react-native';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import type {ItemType} from '../../services/generated/api';
import {createStyles, radius, useColors} from '../../theme';
import {itemTypes} from './itemTypes';

interface Props {
  type: ItemType;
  path: string | null;
  /** A picture on this phone, shown instead of `path`. */
  localUri?: string;
  width: DimensionValue;
  height: DimensionValue;
  style?: ViewStyle;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The item's picture over its type's icon, which remains if there is none or it cannot load. */
export function ItemThumbnail({
  type,
  path,
  localUri,
  width,
  height,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {icon: Icon, tone} = itemTypes[type];
  const {text, fill} = useColors().tones[tone];
  const {url} = useMediaUrl(path);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = localUri ?? url;
  return (
    <View aria-hidden style={[styles.frame, {width, height, backgroundColor: fill}, style]}>
      <Icon size={22} color={text} />
      {uri !== undefined && uri !== failedUri && (
        <Image
          source={{uri}}
          // Android otherwise keeps a camera's picture in memory at its full size.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
      {children}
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
    borderRadius: radius.tile,
  },
}));
