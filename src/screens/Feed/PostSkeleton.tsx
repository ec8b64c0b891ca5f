import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Circle, Rect} from 'react-native-svg';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {metrics} from '../../theme';

export function PostSkeleton({count}: {count: number}): ReactElement {
  return (
    <>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} aria-hidden={index > 0} style={styles.card}>
          <Skeleton height={104}>
            <Circle cx={22} cy={22} r={22} />
            <Rect x={56} y={6} width={120} height={14} rx={7} />
            <Rect x={56} y={28} width={88} height={10} rx={5} />
            <Rect y={62} width="100%" height={14} rx={7} />
            <Rect y={88} width="62%" height={14} rx={7} />
          </Skeleton>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({card: {marginBottom: metrics.gutter}});
