import type {LabTest} from '@kushalam/domain/contract/labs';
import {sumPrices} from '@kushalam/domain/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {TOUCH_TARGET} from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

interface SelectionBarProps {
  tests: LabTest[];
  onRemove: (test: LabTest) => void;
  onContinue: () => void;
}

/** The selected tests' total. Pressing it lists them, as a search may have hidden some. */
export default function SelectionBar({
  tests,
  onRemove,
  onContinue,
}: SelectionBarProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const countLabel = t('labs.selected', {count: tests.length});

  return (
    <Row wrap>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.total}>
        <Text variant="heading">{format.money(sumPrices(tests))}</Text>
        <Row gap={0}>
          <Text variant="smallStrong" color="forest">
            {countLabel}
          </Text>
          <Icon name="expand-less" size={20} color="forest" />
        </Row>
      </Touchable>
      <Button
        label={t('common.continue')}
        style={styles.continue}
        onPress={onContinue}
      />
      <Sheet
        isVisible={isListOpen}
        title={countLabel}
        onClose={() => setIsListOpen(false)}>
        <ListGroup>
          {tests.map(test => (
            <ListRow
              key={test.id}
              title={format.localize(test.name)}
              subtitle={format.money(test.pricePaise)}
              trailing={
                <IconButton
                  variant="plain"
                  icon="remove-circle-outline"
                  label={t('labs.remove', {name: format.localize(test.name)})}
                  onPress={() => onRemove(test)}
                />
              }
            />
          ))}
        </ListGroup>
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: {flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET},
  continue: {flexGrow: 1},
});
