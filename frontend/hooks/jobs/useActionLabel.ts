import type {JobAction} from '@kushalam/domain/contract/jobs';
import {useTranslation} from 'react-i18next';
import {useUser} from '../useSession';

export function useActionLabel(): (action: JobAction) => string {
  const {t} = useTranslation();
  const isNutritionist = useUser()?.role === 'nutritionist';
  return action =>
    action === 'write_note' && isNutritionist
      ? t('jobs.writeDietPlan')
      : t(`jobs.actions.${action}`);
}
