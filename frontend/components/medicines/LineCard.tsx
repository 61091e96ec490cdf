import type {PropsWithChildren, ReactElement} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import TextField from '../TextField';

interface LineCardProps<
  Input extends FieldValues,
  Output,
> extends PropsWithChildren {
  control: Control<Input, unknown, Output>;
  index: number;
  namePath: Path<Input>;
  quantityPath: Path<Input>;
  onRemove: () => void;
}

/** A typed medicine's name and quantity, above any further fields. */
export default function LineCard<Input extends FieldValues, Output>({
  control,
  index,
  namePath,
  quantityPath,
  onRemove,
  children,
}: LineCardProps<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const number = index + 1;
  const title = t('medicines.line.title', {number});
  return (
    <Card role="group" aria-label={title} tone="white">
      <Row justify="space-between" style={styles.header}>
        <Text variant="bodyStrong" color="forest">
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon="delete-outline"
          label={t('medicines.line.remove', {number})}
          onPress={onRemove}
        />
      </Row>
      <TextField
        control={control}
        name={namePath}
        label={t('medicines.line.name')}
        placeholder={t('medicines.line.nameExample')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={quantityPath}
        label={t('medicines.line.quantity')}
        placeholder={t('medicines.line.quantityExample')}
        autoCapitalize="none"
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -spacing.md, marginRight: -spacing.md},
});
