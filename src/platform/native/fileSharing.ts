import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileSharing} from '../fileSharing';

export const fileSharing: FileSharing = {
  async shareCsvFile(fileName, content) {
    // react-native-share's Android file provider serves the cache directory. The file is kept,
    // because the receiving app may read it after `open` resolves.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    await Share.open({url: `file://${path}`, type: 'text/csv', failOnCancel: false});
  },
};
