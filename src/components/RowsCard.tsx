import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {Card, DividedRows} from './Card';

interface CardLinkProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

/** A card's `accessory` that does not make its title line taller. */
export function CardLink(props: CardLinkProps): ReactElement {
  return <Button {...props} variant="plain" style={styles.link} />;
}

interface Props {
  title: string;
  link?: CardLinkProps;
  children: ReactNode;
}

/** A titled card of a few rows with dividers. */
export function RowsCard({title, link, children}: Props): ReactElement {
  return (
    <Card title={title} accessory={link && <CardLink {...link} />} style={styles.card}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 8},
  link: {marginVertical: -10, marginHorizontal: -16},
});
