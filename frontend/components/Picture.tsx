import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../theme';

const {sage, cream, white, ink, amberTint} = colors;

const DRAWINGS = {
  family: (
    <>
      <Circle cx={56} cy={42} r={13} fill={cream} />
      <Path d="M32 100V84a24 24 0 0 1 48 0v16z" fill={sage} />
      <Circle cx={105} cy={45} r={12} fill={cream} />
      <Path d="M83 100V85a22 22 0 0 1 44 0v15z" fill={white} />
      <Circle cx={81} cy={70} r={9} fill={cream} />
      <Path d="M66 100v-2a15 15 0 0 1 30 0v2z" fill={ink} />
    </>
  ),
  bookings: (
    <>
      <Rect x={42} y={30} width={76} height={70} rx={12} fill={cream} />
      <Path
        d="M42 52V42a12 12 0 0 1 12-12h52a12 12 0 0 1 12 12v10z"
        fill={sage}
      />
      <Path d="M62 22v16M98 22v16M67 76l9 9 18-19" />
    </>
  ),
  records: (
    <>
      <Rect x={54} y={22} width={54} height={62} rx={8} fill={cream} />
      <Path d="M64 44h8l4-9 7 17 4-8h11" />
      <Path
        d="M38 60a6 6 0 0 1 6-6h18l9 10h45a6 6 0 0 1 6 6v22a10 10 0 0 1-10 10H48a10 10 0 0 1-10-10z"
        fill={sage}
      />
    </>
  ),
  medications: (
    <>
      <Rect x={46} y={36} width={50} height={64} rx={10} fill={sage} />
      <Rect x={50} y={22} width={42} height={14} rx={5} fill={cream} />
      <Path d="M46 54h50v28H46z" fill={cream} />
      <Path d="M71 61v14M64 68h14" />
      <Circle cx={106} cy={86} r={15} fill={white} />
      <Path d="M98 94l16-16" />
    </>
  ),
  notices: (
    <>
      <Circle cx={80} cy={92} r={10} fill={cream} />
      <Path
        d="M48 88c6-8 8-14 8-30a24 24 0 0 1 48 0c0 16 2 22 8 30z"
        fill={sage}
      />
      <Path d="M80 25v9M40 52a38 38 0 0 1 9-19M120 52a38 38 0 0 0-9-19" />
    </>
  ),
  chat: (
    <>
      <Path
        d="M78 52h36a12 12 0 0 1 12 12v18a12 12 0 0 1-10 12v11l-14-11H78a12 12 0 0 1-12-12V64a12 12 0 0 1 12-12z"
        fill={sage}
      />
      <Path
        d="M46 24h44a12 12 0 0 1 12 12v24a12 12 0 0 1-12 12H60L44 84V72a12 12 0 0 1-10-12V36a12 12 0 0 1 12-12z"
        fill={cream}
      />
      <Path d="M51 41h34M51 55h22" />
    </>
  ),
  search: (
    <>
      <Path d="M95 77l21 21" strokeWidth={9} />
      <Circle cx={74} cy={56} r={29} fill={sage} />
      <Circle cx={74} cy={56} r={18} fill={cream} />
    </>
  ),
  offline: (
    <>
      <Path
        d="M56 88a19 19 0 0 1-2-38 27 27 0 0 1 52 4 17 17 0 0 1 0 34z"
        fill={cream}
      />
      <Path d="M48 26l66 76" />
    </>
  ),
  error: (
    <>
      <Path
        d="M72 30a9 9 0 0 1 16 0l31 56a9 9 0 0 1-8 13H49a9 9 0 0 1-8-13z"
        fill={amberTint}
      />
      <Path d="M80 52v20M80 84v1" strokeWidth={5} />
    </>
  ),
  shield: (
    <>
      <Path
        d="M80 22l34 12v26c0 22-14 36-34 44-20-8-34-22-34-44V34z"
        fill={sage}
      />
      <Circle cx={80} cy={61} r={19} fill={cream} />
      <Path d="M71 61l7 7 12-13" />
    </>
  ),
};
export type PictureName = keyof typeof DRAWINGS;

interface PictureProps {
  name: PictureName;
  width?: number;
}

export default function Picture({
  name,
  width = 160,
}: PictureProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.775} viewBox="0 0 160 124">
        <Circle cx={80} cy={62} r={60} fill={colors.mint} />
        <G
          fill="none"
          stroke={ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          {DRAWINGS[name]}
        </G>
      </Svg>
    </View>
  );
}
