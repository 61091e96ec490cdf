import type {ReactElement} from 'react';
import OptionRow from './OptionRow';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function Checkbox({
  onChange,
  ...props
}: CheckboxProps): ReactElement {
  return (
    <OptionRow
      {...props}
      role="checkbox"
      onPress={() => onChange(!props.isChecked)}
    />
  );
}
