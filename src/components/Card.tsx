import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStyles, metrics, radius} from '../theme';
import {Text} from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
}

export function Card({title, accessory, children, style, ...props}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Shown above the first segment's content. */
  heading?: ReactNode;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one card with dividers. */
export function CardSegment({isFirst, isLast, heading, children}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {isFirst && heading !== undefined && <View style={styles.segmentHeading}>{heading}</View>}
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function DividedRows({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: 12,
    padding: metrics.cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  segment: {paddingHorizontal: metrics.cardPadding, backgroundColor: colors.surface},
  firstSegment: {
    paddingTop: 8,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    marginBottom: metrics.gutter,
    paddingBottom: 8,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  segmentHeading: {paddingTop: 10},
  divider: {height: 1, backgroundColor: colors.border},
}));
