import {useDeferredValue, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {CardSegment} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {NoSearchResults} from '../../components/NoSearchResults';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import type {TeamStats} from '../../services/generated/api';
import {useGetTeamStatsQuery} from '../../services/stats/stats.api';
import {normalizeSearchText} from '../../utils/search';
import {getTimeZone} from '../../utils/timeZone';
import {formatWeekRange} from './weeks';

interface Props<Row> {
  title: string;
  weekStart: string;
  searchPlaceholder: string;
  /** Returns the rows in display order. Memoize it: a new function sorts the rows again. */
  selectRows: (stats: TeamStats) => Row[];
  getKey: (row: Row) => string;
  getSearchText: (row: Row) => string;
  /** Shown below the search field. */
  controls?: ReactNode;
  /** Shown in the card, above the first row. */
  heading?: ReactNode;
  renderRow: (row: Row) => ReactElement;
}

/** A screen with one week of the team's members or items, as a searchable, virtualized list. */
export function TeamStatsList<Row>({
  title,
  weekStart,
  searchPlaceholder,
  selectRows,
  getKey,
  getSearchText,
  controls,
  heading,
  renderRow,
}: Props<Row>): ReactElement {
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const searchWords = normalizeSearchText(useDeferredValue(searchText)).split(/\s+/);
  const {currentData, error, isFetching, refetch} = useGetTeamStatsQuery({
    timeZone: getTimeZone(),
    weekStart,
  });
  const hasFailed = error !== undefined && !isFetching;
  const entries = useMemo(
    () =>
      (currentData ? selectRows(currentData) : []).map(row => ({
        row,
        text: normalizeSearchText(getSearchText(row)),
      })),
    [currentData, selectRows, getSearchText],
  );
  const matches = entries.filter(({text}) => searchWords.every(word => text.includes(word)));

  function renderPlaceholder(): ReactElement {
    if (currentData) {
      return <NoSearchResults advice="Check the spelling, or try fewer words." />;
    }
    return hasFailed ? <LoadFailure error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <StackScreen title={`${title} · ${formatWeekRange(weekStart, now)}`}>
      <ListBody
        data={matches}
        keyExtractor={({row}) => getKey(row)}
        onRefresh={refetch}
        ListHeaderComponent={
          <>
            <SearchField
              placeholder={searchPlaceholder}
              value={searchText}
              onChangeText={setSearchText}
            />
            {controls}
            {currentData && hasFailed && <RefreshErrorBanner onRetry={refetch} />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({item: {row}, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            heading={heading}>
            {renderRow(row)}
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}
