import type {ReactElement} from 'react';
import {ChipTabs} from '../../components/Chip';
import type {ShareFilter} from '../../services/shares/shares.api';

const MAX_SHOWN_COUNT = 99;

interface Props {
  filter: ShareFilter;
  needsFollowUpCount: number;
  onChange: (filter: ShareFilter) => void;
}

export function FilterChips({filter, needsFollowUpCount, onChange}: Props): ReactElement {
  const countText =
    needsFollowUpCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : needsFollowUpCount;
  const options: {value: ShareFilter; label: string}[] = [
    {value: 'all', label: 'All'},
    {value: 'opened', label: 'Opened'},
    {
      value: 'needs_follow_up',
      label: needsFollowUpCount > 0 ? `Needs follow-up · ${countText}` : 'Needs follow-up',
    },
  ];
  return <ChipTabs options={options} value={filter} onGradient onChange={onChange} />;
}
