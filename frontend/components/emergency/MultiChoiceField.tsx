import type {EmergencyCardInput} from '@kushalam/domain/contract/emergency';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useFormField} from '../../hooks/useFormField';
import {spacing} from '../../theme';
import Chip from '../Chip';
import type {ChoiceOption} from '../ChoiceGroup';
import FieldFrame from '../FieldFrame';
import Row from '../Row';

interface MultiChoiceFieldProps {
  control: Control<EmergencyCardInput>;
  name: 'conditions' | 'allergies';
  label: string;
  options: ChoiceOption<string>[];
}

export default function MultiChoiceField({
  control,
  name,
  label,
  options,
}: MultiChoiceFieldProps): ReactElement {
  const field = useFormField(control, name);
  const selectedValues = field.value as string[];

  return (
    <FieldFrame label={label} error={field.error}>
      <Row role="group" aria-label={label} wrap gap={spacing.sm}>
        {options.map(option => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              label={option.label}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? selectedValues.filter(value => value !== option.value)
                    : [...selectedValues, option.value],
                )
              }
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
