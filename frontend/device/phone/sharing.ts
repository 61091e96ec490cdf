import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';
import type {Sharing} from '../files';
import {createTemporaryPath} from './temporaryFiles';

export const sharing: Sharing = {
  // The copy stays in the cache: an Android app may read it after the share sheet closes.
  shareFile: async ({uri, name, mimeType}) => {
    const namedCopy = createTemporaryPath('shared', name);
    await new File(uri).copy(namedCopy);
    await shareAsync(namedCopy.uri, {mimeType});
  },
  shareText: async text => {
    await Share.share({message: text});
  },
};
