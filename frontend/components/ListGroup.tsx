import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import Divider from './Divider';

export default function ListGroup({children}: PropsWithChildren): ReactElement {
  return (
    <Card tone="white" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: spacing.xs, gap: 0},
});
