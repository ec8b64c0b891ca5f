import {type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors, useIsTextLarge} from '../theme';
import {Card, DividedRows} from './Card';
import {IconTile, type IconAppearance} from './IconTile';
import {ListRow} from './ListRow';

interface SettingsRowProps extends IconAppearance {
  title: string;
  subtitle?: string;
  /** Defaults to a chevron if the row is pressable. Null shows nothing. */
  trailing?: ReactNode;
  busy?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  tone,
  trailing,
  busy,
  onPress,
  ...texts
}: SettingsRowProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      {...texts}
      titleTone={tone === 'danger' ? tone : undefined}
      leading={!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
      trailing={busy ? <ActivityIndicator aria-label="Working" color={colors.link} /> : trailing}
      onPress={busy ? undefined : onPress}
    />
  );
}

/** A card of rows with dividers between them. */
export function SettingsGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({group: {paddingVertical: 6}});
