import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Play from 'lucide-react-native/icons/play';
import type {IconAppearance} from '../../components/IconTile';
import type {Item, ItemType} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {formatCount} from '../../utils/text';
import {formatDuration} from '../../utils/time';

/** The types that have a single file, which a recipient watches or reads. */
export type FileItemType = 'video' | 'pdf';

export interface ItemFileDefinition {
  /** As in "Choose a video". */
  noun: string;
  uploadKind: FileItemType;
  maxBytes: number;
}

interface ItemTypeDefinition extends IconAppearance {
  label: string;
  /** Whether its row in a list shows a large picture instead of a small one. */
  hasLargePicture: boolean;
  /** The item's single file. Null without one, and for an image, which has `pictures`. */
  file: ItemFileDefinition | null;
}

export const itemTypes: Record<ItemType, ItemTypeDefinition> = {
  script: {
    label: 'Script',
    hasLargePicture: false,
    icon: MessageSquareText,
    tone: 'info',
    file: null,
  },
  video: {
    label: 'Video',
    hasLargePicture: true,
    icon: Play,
    tone: 'accent',
    file: {noun: 'video', uploadKind: 'video', maxBytes: limits.videoBytes},
  },
  guide: {label: 'Guide', hasLargePicture: false, icon: BookOpen, tone: 'success', file: null},
  pdf: {
    label: 'PDF',
    hasLargePicture: false,
    icon: FileText,
    tone: 'danger',
    file: {noun: 'PDF', uploadKind: 'pdf', maxBytes: limits.pdfBytes},
  },
  link: {label: 'Link', hasLargePicture: false, icon: Link, tone: 'warning', file: null},
  image: {label: 'Photos', hasLargePicture: true, icon: Images, tone: 'success', file: null},
};

type DescribedItem = Pick<Item, 'type' | 'durationSec' | 'pageCount'>;

/** "Script", "Video · 1:40" or "PDF · 12 pages". */
export function describeItemType({type, durationSec, pageCount}: DescribedItem): string {
  const length = durationSec
    ? formatDuration(durationSec)
    : pageCount && formatCount(pageCount, 'page');
  return [itemTypes[type].label, length].filter(Boolean).join(' · ');
}
