import type {ItemRetention} from '../../services/generated/api';
import {formatNumber} from '../../utils/text';
import type {FileItemType} from '../Library/itemTypes';

interface RetentionTexts {
  screenTitle: string;
  chartTitle: string;
  axisTitle: string;
  viewersLabel: string;
  finishersLabel: string;
  emptyTitle: string;
  emptyMessage: string;
  /** Under the bar at `index`. */
  getBarLabel(index: number): string;
  /** For screen readers. */
  getBarName(index: number): string;
  /** Where the viewers were between the bar before `index` and the bar at it. */
  getDropLocation(index: number): string;
}

export const retentionTexts: Record<FileItemType, RetentionTexts> = {
  video: {
    screenTitle: 'Watching',
    chartTitle: 'How much people watched',
    axisTitle: 'Percent of the video watched',
    viewersLabel: 'pressed play',
    finishersLabel: 'watched it all',
    emptyTitle: 'Nobody has watched it yet',
    emptyMessage: "Once someone plays a link from this week, you'll see how far people get.",
    getBarLabel: index => `${(index + 1) * 10}`,
    getBarName: index => `At least ${(index + 1) * 10}%`,
    getDropLocation: index => `between ${index * 10}% and ${(index + 1) * 10}%`,
  },
  pdf: {
    screenTitle: 'Reading',
    chartTitle: 'How many saw each page',
    axisTitle: 'Page',
    viewersLabel: 'started reading',
    finishersLabel: 'saw the last page',
    emptyTitle: 'Nobody has read it yet',
    emptyMessage:
      "Once someone reads a link from this week, you'll see which pages people look at.",
    getBarLabel: index => `${index + 1}`,
    getBarName: index => `Page ${index + 1}`,
    getDropLocation: index => `before page ${index + 1}`,
  },
};

/** Names the step that loses the most viewers. Undefined if no step loses any. */
export function describeLargestDrop(
  {viewerCount, viewerCounts}: ItemRetention,
  type: FileItemType,
): string | undefined {
  const drops = viewerCounts.map(
    (count, index) => (viewerCounts[index - 1] ?? viewerCount) - count,
  );
  const largestDrop = Math.max(0, ...drops);
  if (largestDrop === 0) {
    return undefined;
  }
  const location = retentionTexts[type].getDropLocation(drops.indexOf(largestDrop));
  return `The biggest drop is ${location}, where ${formatNumber(largestDrop)} of ${formatNumber(viewerCount)} stopped.`;
}
