import type {ItemType} from './db/schema/library.ts';
import type {UploadKind} from './db/schema/uploads.ts';
import {limits} from './limits.ts';

interface ItemTypeDefinition {
  /** As in "Sam opened your video". */
  noun: string;
  /** Such an item is a draft until its files are confirmed, and a sheet cannot create it. */
  hasFiles: boolean;
  /** The kind of the item's single file. Null without one, and for an image, which has `pictures`. */
  uploadKind: UploadKind | null;
}

export const itemTypes: Record<ItemType, ItemTypeDefinition> = {
  script: {noun: 'message', hasFiles: false, uploadKind: null},
  video: {noun: 'video', hasFiles: true, uploadKind: 'video'},
  guide: {noun: 'guide', hasFiles: false, uploadKind: null},
  pdf: {noun: 'PDF', hasFiles: true, uploadKind: 'pdf'},
  link: {noun: 'link', hasFiles: false, uploadKind: null},
  image: {noun: 'photo', hasFiles: true, uploadKind: null},
};

/** The uploads that are an item's own file, as opposed to a thumbnail or a voice note. */
export const itemUploadKinds = Object.values(itemTypes).flatMap(type => type.uploadKind ?? []);

export const uploadKinds: Record<UploadKind, {noun: string; maxBytes: number}> = {
  video: {noun: itemTypes.video.noun, maxBytes: limits.videoBytes},
  pdf: {noun: itemTypes.pdf.noun, maxBytes: limits.pdfBytes},
  thumbnail: {noun: 'picture', maxBytes: limits.pictureBytes},
  picture: {noun: 'picture', maxBytes: limits.pictureBytes},
  voice_note: {noun: 'voice note', maxBytes: limits.voiceNoteBytes},
};
