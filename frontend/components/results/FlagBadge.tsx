import type {Result} from '@kushalam/domain/contract/results';
import type {ResultFlag} from '@kushalam/domain/results/judge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../theme';
import Badge from '../Badge';

const FLAG_TONES: Record<ResultFlag, Tone> = {
  high: 'amber',
  low: 'amber',
  differs: 'amber',
  in_range: 'mint',
  not_judged: 'mist',
};

export default function FlagBadge({
  result,
}: {
  result: Pick<Result, 'flag' | 'isCritical'>;
}): ReactElement {
  const {t} = useTranslation();
  return result.isCritical ? (
    <Badge tone="solidRed" label={t('results.flags.critical')} />
  ) : (
    <Badge
      tone={FLAG_TONES[result.flag]}
      label={t(`results.flags.${result.flag}`)}
    />
  );
}
