import type {ItemType} from '../../src/db/schema/library.ts';

const MINUTE_MS = 60_000;
const HISTORY_DAY_COUNT = 21;

export interface DemoShare {
  recipientName: string | null;
  /** Tells apart two people with one name. */
  personKey?: string;
  itemType: ItemType;
  createdAt: Date;
  /** `watchPct` applies only if the item is a video. */
  opens: {openedAt: Date; watchPct?: number}[];
  followedUpAt?: Date;
  convertedAt?: Date;
}

export interface DemoHabits {
  /** The number of shares on each past day, repeating, from yesterday backwards. */
  dailyShareCounts: number[];
  /** The recipients of the latest shares, which are written out in `describeLatestShares`. */
  latestNames: [string, string, string, string, string];
}

const pastNames = (
  'Amara Ben Carmen Dev Elena Farid Grace Hugo Ivy Jonas Keiko Leo Marta Nico Olga Pablo Quinn ' +
  'Rosa Stefan Tara Umar Vera Wes Ximena Yusuf Zoë André Bea Chloé Dmitri Esther Finn Gita'
).split(' ');

const pastItemTypes: ItemType[] = ['video', 'script', 'pdf', 'script', 'video', 'guide', 'link'];

/** `hour` on the local day `dayOffset` days before `now`. */
function getPastTime(now: Date, dayOffset: number, hour: number): Date {
  const time = new Date(now);
  time.setDate(time.getDate() - dayOffset);
  time.setHours(0, Math.round(hour * 60), 0, 0);
  return time;
}

/** `minutes` before `now`. Early in the morning the interval shrinks, so that it stays today. */
function getTimeToday(now: Date, minutes: number): Date {
  const elapsedMs = now.getTime() - getPastTime(now, 0, 0).getTime();
  const scale = Math.min(1, elapsedMs / (240 * MINUTE_MS));
  return new Date(now.getTime() - minutes * MINUTE_MS * scale);
}

/** Three in five shares are opened and followed up the same day, and a few of those convert. */
function describePastDay(
  now: Date,
  dayOffset: number,
  shareCount: number,
  seed: number,
): DemoShare[] {
  return Array.from({length: shareCount}, (_, index) => {
    const variant = seed + dayOffset * 11 + index * 3;
    const hour = 8.5 + index * 1.1 + (variant % 7) / 12;
    const getTime = (delayHours: number): Date => getPastTime(now, dayOffset, hour + delayHours);
    const share = {
      recipientName: pastNames[(seed + dayOffset * 7 + index) % pastNames.length] ?? null,
      itemType: pastItemTypes[variant % pastItemTypes.length] ?? 'script',
      createdAt: getTime(0),
    };
    if (index % 5 === 1 || index % 5 === 3) {
      return {...share, opens: []};
    }
    const firstOpen = {openedAt: getTime(0.3), watchPct: 20 + ((variant * 13) % 81)};
    return {
      ...share,
      opens: variant % 4 === 0 ? [firstOpen, {openedAt: getTime(0.9)}] : [firstOpen],
      followedUpAt: getTime(1.2),
      convertedAt: variant % 6 === 0 ? getTime(2) : undefined,
    };
  });
}

/** Four shares and two follow-ups today, three people who need follow-up, and two named Maria. */
function describeLatestShares(now: Date, names: DemoHabits['latestNames']): DemoShare[] {
  const getToday = (minutes: number): Date => getTimeToday(now, minutes);
  const getYesterday = (hour: number): Date => getPastTime(now, 1, hour);
  return [
    {
      recipientName: names[0],
      itemType: 'video',
      createdAt: getToday(55),
      opens: [{openedAt: getToday(40)}, {openedAt: getToday(5), watchPct: 84}],
    },
    {
      recipientName: names[1],
      itemType: 'pdf',
      createdAt: getToday(95),
      opens: [{openedAt: getToday(70)}],
    },
    {recipientName: names[2], itemType: 'script', createdAt: getToday(130), opens: []},
    {recipientName: null, itemType: 'script', createdAt: getToday(190), opens: []},
    {
      recipientName: names[3],
      itemType: 'link',
      createdAt: getYesterday(19.2),
      opens: [{openedAt: getYesterday(21)}],
      followedUpAt: getToday(150),
      convertedAt: getToday(100),
    },
    {
      recipientName: names[4],
      itemType: 'video',
      createdAt: getYesterday(18.2),
      opens: [{openedAt: getYesterday(18.5), watchPct: 42}],
    },
    {
      recipientName: 'Tom',
      itemType: 'guide',
      createdAt: getYesterday(17.6),
      opens: [{openedAt: getYesterday(18)}],
      followedUpAt: getToday(170),
    },
    {recipientName: 'Maria', itemType: 'script', createdAt: getPastTime(now, 5, 9), opens: []},
    {
      recipientName: 'Maria',
      itemType: 'video',
      createdAt: getPastTime(now, 3, 17),
      opens: [{openedAt: getPastTime(now, 3, 19), watchPct: 100}],
      followedUpAt: getPastTime(now, 3, 20),
    },
    {
      recipientName: 'Maria',
      personKey: 'second Maria',
      itemType: 'script',
      createdAt: getPastTime(now, 4, 12),
      opens: [],
    },
  ];
}

/** One member's last three weeks. `seed` varies the recipients, items and results. */
export function describeShareHistory(now: Date, habits: DemoHabits, seed: number): DemoShare[] {
  const {dailyShareCounts, latestNames} = habits;
  const pastDays = Array.from({length: HISTORY_DAY_COUNT}, (_, index) =>
    describePastDay(now, index + 1, dailyShareCounts[index % dailyShareCounts.length] ?? 0, seed),
  );
  return [...describeLatestShares(now, latestNames), ...pastDays.flat()];
}
