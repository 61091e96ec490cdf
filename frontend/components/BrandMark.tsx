import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors} from '../theme';

/** The app's mark, for an ink background. */
export default function BrandMark({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={27} cy={17} r={10} fill={colors.cream} />
        <Rect x={18} y={32} width={18} height={61} rx={9} fill={colors.cream} />
        <Path
          d="M41 59C40 34 58 18 86 18C87 43 69 59 41 59ZM41 63C65 62 81 73 83 93C59 94 43 83 41 63Z"
          fill={colors.sage}
        />
      </Svg>
    </View>
  );
}
