import {Fragment, type ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';

const PILL_OFFSETS = [36, 106, 176];
const BAR_HEIGHTS = [90, 110, 48, 130, 90, 48, 76];
const CHART_HEIGHT = 180;

export function ChartSkeleton(): ReactElement {
  return (
    <Card aria-hidden>
      <Skeleton height={CHART_HEIGHT}>
        <Rect y={4} width={130} height={16} rx={8} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={`${index * 15}%`}
            y={CHART_HEIGHT - height}
            width="10%"
            height={height}
            rx={10}
          />
        ))}
      </Skeleton>
    </Card>
  );
}

export function StatsSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton height={246}>
          <Rect y={4} width={110} height={16} rx={8} />
          {PILL_OFFSETS.map(offset => (
            <Fragment key={offset}>
              <Rect y={offset} width="38%" height={62} rx={31} />
              <Rect x="42%" y={offset} width="58%" height={62} rx={31} />
            </Fragment>
          ))}
        </Skeleton>
      </Card>
      <ChartSkeleton />
    </>
  );
}
