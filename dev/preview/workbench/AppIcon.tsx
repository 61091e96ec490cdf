import appIcon from '@kushalam/frontend/assets/brand/icon.png';
import type {ReactElement} from 'react';
import {Image} from 'react-native';

export default function AppIcon({size}: {size: number}): ReactElement {
  return (
    <Image
      source={appIcon}
      style={{width: size, height: size, borderRadius: size / 4}}
    />
  );
}
