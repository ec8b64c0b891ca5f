import type {ItemType} from './db/schema/library.ts';
import type {UploadKind} from './db/schema/uploads.ts';
import {limits} from './limits.ts';

interface ItemTypeDefinition {
  /** As in "Sam opened your video". */
  noun: string;
  /** What the preview card invites the recipient to do. */
  cardAction: string;
  /** Null for a type without a file. An item with one is a draft until that upload is published. */
  uploadKind: UploadKind | null;
}

export const itemTypes: Record<ItemType, ItemTypeDefinition> = {
  script: {noun: 'message', cardAction: 'Read the message', uploadKind: null},
  video: {noun: 'video', cardAction: 'Watch the video', uploadKind: 'video'},
  guide: {noun: 'guide', cardAction: 'Read the guide', uploadKind: null},
  pdf: {noun: 'PDF', cardAction: 'View the PDF', uploadKind: 'pdf'},
  link: {noun: 'link', cardAction: 'Open the link', uploadKind: null},
};

/** The uploads that are an item's own file, as opposed to a thumbnail or a voice note. */
export const itemUploadKinds = Object.values(itemTypes).flatMap(type => type.uploadKind ?? []);

export const uploadKinds: Record<UploadKind, {noun: string; maxBytes: number}> = {
  video: {noun: itemTypes.video.noun, maxBytes: limits.videoBytes},
  pdf: {noun: itemTypes.pdf.noun, maxBytes: limits.pdfBytes},
  thumbnail: {noun: 'picture', maxBytes: limits.thumbnailBytes},
  voice_note: {noun: 'voice note', maxBytes: limits.voiceNoteBytes},
};
