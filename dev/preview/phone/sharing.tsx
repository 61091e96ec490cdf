import type {Sharing} from '@kushalam/frontend/device/files';
import {showSystemSheet} from './views/SystemSheet';

export const sharing: Sharing = {
  shareFile: async file => {
    await showSystemSheet('Share', () => (
      <>
        <blockquote>{file.name}</blockquote>
        <a className="primary" href={file.uri} download={file.name}>
          Save to this computer
        </a>
      </>
    ));
  },
  shareText: async text => {
    await showSystemSheet('Share', () => <blockquote>{text}</blockquote>);
  },
};
