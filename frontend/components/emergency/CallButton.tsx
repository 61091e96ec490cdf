import {useState, type PropsWithChildren, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import Touchable from '../Touchable';
import DiallerFallback from './DiallerFallback';

interface CallButtonProps extends PropsWithChildren {
  number: string;
  /** The accessible name. The default is the text of `children`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts `number` in the dialler, or across the whole screen if the dialler does not open. */
export default function CallButton({
  number,
  label,
  style,
  children,
}: CallButtonProps): ReactElement {
  const {launcher} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  async function openDialler(): Promise<void> {
    setHasFailed(!(await launcher.openDialler(number)));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => void openDialler()}
        style={style}>
        {children}
      </Touchable>
      {hasFailed && (
        <DiallerFallback number={number} onClose={() => setHasFailed(false)} />
      )}
    </>
  );
}
