import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing} from '../theme';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export default function Row({
  gap = spacing.md,
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        {
          flexDirection: 'row',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          alignItems: align,
          justifyContent: justify,
          rowGap: gap,
          columnGap: gap,
        },
        style,
      ]}
    />
  );
}
