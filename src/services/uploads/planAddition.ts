import {v4 as generateUuid} from 'uuid';
import type {FileSelection, LocalFile} from '../../platform/files';
import {getFileSizeError} from '../../utils/fileSize';
import {truncateText} from '../../utils/text';
import {limits} from '../generated/limits';
import {createPictureJobs} from './pictureJobs';
import type {FileAddition} from './uploads.slice';

/** Each file is copied before it uploads, so this bounds the space and time that one pick takes. */
export const MAX_FILE_COUNT = 50;

const fileTypes = [
  {
    type: 'video',
    pattern: /^video\/|\.(mp4|m4v|mov|3gp|webm|mkv|avi|wmv|m2?ts)$/i,
    maxBytes: limits.videoBytes,
    defaultTitle: 'Video',
  },
  {
    type: 'pdf',
    pattern: /^application\/pdf$|\.pdf$/i,
    maxBytes: limits.pdfBytes,
    defaultTitle: 'PDF',
  },
  {
    type: 'image',
    pattern: /^image\/|\.(jpe?g|png|webp|gif|avif|hei[cf])$/i,
    maxBytes: limits.pictureBytes,
    defaultTitle: 'Photos',
  },
] as const;

type FileType = (typeof fileTypes)[number];

/** The photo picker names its copies by UUID, which tells the leader nothing. */
const GENERATED_NAME = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

function findFileType({name, contentType = ''}: LocalFile): FileType | undefined {
  return (
    fileTypes.find(({pattern}) => pattern.test(contentType)) ??
    fileTypes.find(({pattern}) => pattern.test(name))
  );
}

/** "rosa_first-90-days.mp4" gives "Rosa first 90 days". Empty if the name has nothing to offer. */
export function convertToTitle(fileName: string): string {
  if (GENERATED_NAME.test(fileName)) {
    return '';
  }
  const baseName = fileName.replace(/\.[a-z0-9]{2,4}$/i, '');
  // A name that has spaces uses its hyphens as punctuation.
  const separators = /\s/.test(baseName) ? /[\s_{}\p{Cc}]+/gu : /[-_{}\p{Cc}]+/gu;
  const words = baseName.replace(separators, ' ').trim();
  const title = words.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
  return truncateText(title, limits.titleLength).trim();
}

export interface AdditionOptions {
  categoryId: string;
  /** The pictures become galleries, each as large as is allowed, instead of one item each. */
  makesGallery: boolean;
}

/** Turns picked files into items with their jobs, in the order of the pick. */
export function planAddition(
  {files, unreadableNames}: FileSelection,
  {categoryId, makesGallery}: AdditionOptions,
): FileAddition {
  const groups: {fileType: FileType; title: string; files: LocalFile[]}[] = [];
  const refusals = unreadableNames.map(name => ({
    name,
    message: "We couldn't open that file. Check that it's on your phone, and that there's space.",
  }));

  for (const [index, file] of files.entries()) {
    const fileType = findFileType(file);
    const message =
      index >= MAX_FILE_COUNT
        ? `You can add ${MAX_FILE_COUNT} files at a time. Choose this one again.`
        : fileType && getFileSizeError(file.size, fileType.maxBytes);
    if (!fileType || message) {
      refusals.push({name: file.name, message: message ?? "That isn't a video, PDF or picture."});
      continue;
    }
    const gallery =
      makesGallery && fileType.type === 'image'
        ? groups.find(
            group => group.fileType === fileType && group.files.length < limits.picturesPerItem,
          )
        : undefined;
    if (gallery) {
      gallery.files.push(file);
    } else {
      const title = convertToTitle(file.name) || fileType.defaultTitle;
      groups.push({fileType, title, files: [file]});
    }
  }

  const addition: FileAddition = {
    jobs: [],
    addedItems: [],
    refusedFiles: refusals.map(refusal => ({...refusal, id: generateUuid()})),
  };
  for (const {fileType, title, files: itemFiles} of groups) {
    const {type} = fileType;
    const id = generateUuid();
    addition.addedItems.push({id, categoryId, type, title, creation: 'pending'});
    addition.jobs.push(
      ...(type === 'image'
        ? createPictureJobs(id, itemFiles)
        : itemFiles.map(file => ({itemId: id, uploadType: 'item' as const, file}))),
    );
  }
  return addition;
}
