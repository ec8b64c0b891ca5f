import type {FileSharing} from '../../src/platform/fileSharing';

/** Downloads the file. */
export const fileSharing: FileSharing = {
  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: 'text/csv'}));
    link.download = fileName;
    link.click();
  },
};
