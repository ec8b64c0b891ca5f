import Link from 'lucide-react-native/icons/link';
import Type from 'lucide-react-native/icons/type';
import type {IconAppearance} from '../../components/IconTile';
import type {MemberField, MemberFieldKind} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';

interface FieldKindDefinition extends IconAppearance {
  label: string;
  maxLength: number;
}

export const fieldKinds: Record<MemberFieldKind, FieldKindDefinition> = {
  link: {label: 'Link', icon: Link, tone: 'warning', maxLength: limits.urlLength},
  text: {label: 'Text', icon: Type, tone: 'accent', maxLength: limits.memberFieldTextLength},
};

/** "Shop link", or "Shop link, Booking link and Referral code". */
export function formatFieldNames(fields: Pick<MemberField, 'name'>[]): string {
  const names = fields.map(field => field.name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
