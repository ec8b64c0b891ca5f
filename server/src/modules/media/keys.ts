import path from 'node:path';

/**
 * A key is `<teamId>/<uploadId>/<fileName>`. Everything that derives from one upload shares a
 * directory, and no file is modified once published. A PDF's pages are in its `pages/`.
 */
export const contentTypesByFileName = {
  'video.mp4': 'video/mp4',
  'video-small.mp4': 'video/mp4',
  'document.pdf': 'application/pdf',
  'audio.m4a': 'audio/mp4',
  'image.jpg': 'image/jpeg',
  'medium.jpg': 'image/jpeg',
  'small.jpg': 'image/jpeg',
  'image.png': 'image/png',
} as const;

export type MediaFileName = keyof typeof contentTypesByFileName;

interface UploadLocation {
  id: string;
  teamId: string;
}

const MEDIA_PATH = /^\/files\/(([0-9a-f-]{36})\/[0-9a-f-]{36}\/(.+))$/;
const PAGE_PICTURE_NAME = /^pages\/\d+-(small|medium|large)\.webp$/;
const PAGE_CONTENT_NAME = /^pages\/\d+\.json$/;

function findContentType(fileName: string): string | undefined {
  if (PAGE_PICTURE_NAME.test(fileName)) {
    return 'image/webp';
  }
  if (PAGE_CONTENT_NAME.test(fileName)) {
    return 'application/json';
  }
  return Object.entries(contentTypesByFileName).find(([name]) => name === fileName)?.[1];
}

export function getUploadDirectory({teamId, id}: UploadLocation): string {
  return `${teamId}/${id}`;
}

/** The bytes as received. The tus store keeps its own metadata files in the same directory. */
export function getSourceKeyIn(uploadDirectory: string): string {
  return `${uploadDirectory}/source/data`;
}

export function getSourceKey(upload: UploadLocation): string {
  return getSourceKeyIn(getUploadDirectory(upload));
}

/** The directory of the pages of the PDF at `pdfKey`. One signature covers all of its files. */
export function getPagesDirectory(pdfKey: string): string {
  return `${getKeyDirectory(pdfKey)}/pages`;
}

/** The path whose signature authorizes a request for `mediaPath`. */
export function getSignatureScope(mediaPath: string): string {
  const directory = getKeyDirectory(mediaPath);
  return directory.endsWith('/pages') ? directory : mediaPath;
}

export function getOutputKey(upload: UploadLocation, fileName: MediaFileName): string {
  return `${getUploadDirectory(upload)}/${fileName}`;
}

export function getKeyDirectory(key: string): string {
  return path.posix.dirname(key);
}

/** The stable path that clients cache, and exchange for a signed URL at `POST /media-urls`. */
export function getMediaPath(key: string): string {
  return `/files/${key}`;
}

export function parseMediaPath(
  mediaPath: string,
): {key: string; teamId: string; contentType: string} | undefined {
  const [, key, teamId, fileName = ''] = MEDIA_PATH.exec(mediaPath) ?? [];
  const contentType = findContentType(fileName);
  return key && teamId && contentType ? {key, teamId, contentType} : undefined;
}
