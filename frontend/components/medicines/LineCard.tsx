import type {PropsWithChildren, ReactElement} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import RemovableCard from '../RemovableCard';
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
  return (
    <RemovableCard
      title={t('medicines.line.title', {number})}
      removeLabel={t('medicines.line.remove', {number})}
      onRemove={onRemove}>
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
    </RemovableCard>
  );
}
