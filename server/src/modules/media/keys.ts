import path from 'node:path';

/**
 * A key is `<teamId>/<uploadId>/<fileName>`. Everything that derives from one upload shares a
 * directory, and is never modified once published.
 */
export const contentTypesByFileName = {
  'video.mp4': 'video/mp4',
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

const MEDIA_PATH = /^\/files\/(([0-9a-f-]{36})\/[0-9a-f-]{36}\/([a-z]+\.[a-z0-9]+))$/;

export function getUploadDirectory({teamId, id}: UploadLocation): string {
  return `${teamId}/${id}`;
}

/** The bytes as received. The tus store keeps its own metadata files in the same directory. */
export function getSourceKey(upload: UploadLocation): string {
  return `${getUploadDirectory(upload)}/source/data`;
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
  const contentType: string | undefined = contentTypesByFileName[fileName as MediaFileName];
  return key && teamId && contentType ? {key, teamId, contentType} : undefined;
}
