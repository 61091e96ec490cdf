import {useDevice} from '../device/DeviceContext';
import {LARGE_FONT_SCALE} from '../theme';

export function useIsLargeText(): boolean {
  const {useFontScale} = useDevice();
  return useFontScale() >= LARGE_FONT_SCALE;
}
