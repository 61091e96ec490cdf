import {SPECIALTY_NAMES} from '@kushalam/domain/care/consultTexts';
import {
  CONSULTANT_KINDS,
  SPECIALTIES,
} from '@kushalam/domain/contract/providers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProviderFilter} from '../../hooks/consults/useProviders';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGE_OPTIONS} from '../../locales';
import {spacing} from '../../theme';
import Chip from '../Chip';
import ChoiceGroup, {type ChoiceGroupProps} from '../ChoiceGroup';
import Row from '../Row';
import Sheet from '../Sheet';

function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value | undefined>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        icon={selectedOption ? 'check' : 'expand-more'}
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          layout="list"
          label={label}
          options={[
            {value: undefined, label: t('consults.filters.any')},
            ...options,
          ]}
          value={value}
          onChange={nextValue => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      </Sheet>
    </>
  );
}

interface ProviderFiltersProps {
  filter: ProviderFilter;
  onChange: (filter: ProviderFilter) => void;
}

/** A specialty implies its kind, so choosing either one clears the other. */
export default function ProviderFilters({
  filter,
  onChange,
}: ProviderFiltersProps): ReactElement {
  const {t} = useTranslation();
  const interfaceLanguage = useLanguage();
  return (
    <Row wrap gap={spacing.sm}>
      <FilterChip
        label={t('consults.filters.specialty')}
        options={SPECIALTIES.map(value => ({
          value,
          label: SPECIALTY_NAMES[value][interfaceLanguage],
        }))}
        value={filter.specialty}
        onChange={specialty => onChange({specialty, language: filter.language})}
      />
      <FilterChip
        label={t('consults.filters.kind')}
        options={CONSULTANT_KINDS.map(value => ({
          value,
          label: t(`home.provider.roles.${value}`),
        }))}
        value={filter.kind}
        onChange={kind => onChange({kind, language: filter.language})}
      />
      <FilterChip
        label={t('common.fields.language')}
        options={LANGUAGE_OPTIONS}
        value={filter.language}
        onChange={language => onChange({...filter, language})}
      />
    </Row>
  );
}
