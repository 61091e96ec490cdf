import {createContext, useContext} from 'react';
import type {Device} from './Device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice was called outside DeviceContext');
  }
  return device;
}
