import type {FileSharing} from '../../src/platform/fileSharing';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads the file. */
export const fileSharing: FileSharing = {
  async shareCsvFile(fileName, content) {
    downloadBlob(fileName, new Blob([content], {type: 'text/csv'}));
  },
  async sharePicture(url) {
    // The cached response to the `<img>` has no CORS header.
    const response = await fetch(url, {cache: 'no-store'});
    if (!response.ok) {
      throw new Error(`The picture's URL returned status ${response.status}`);
    }
    downloadBlob('picture.jpg', await response.blob());
  },
};
