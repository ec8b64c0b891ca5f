import {CachesDirectoryPath, downloadFile, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {v4 as generateUuid} from 'uuid';
import type {FileSharing} from '../fileSharing';

export const fileSharing: FileSharing = {
  async shareCsvFile(fileName, content) {
    // react-native-share's Android file provider serves the cache directory. The file is kept,
    // because the receiving app may read it after `open` resolves.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    await Share.open({url: `file://${path}`, type: 'text/csv', failOnCancel: false});
  },
  async sharePicture(url) {
    // Receiving apps cache a picture by its URI, so each file gets a name of its own.
    const path = `${CachesDirectoryPath}/${generateUuid()}.jpg`;
    const {statusCode} = await downloadFile({fromUrl: url, toFile: path}).promise;
    // The promise also resolves after an HTTP error.
    if (statusCode !== 200) {
      throw new Error(`downloadFile returned statusCode ${statusCode}`);
    }
    await Share.open({url: `file://${path}`, type: 'image/jpeg', failOnCancel: false});
  },
};
