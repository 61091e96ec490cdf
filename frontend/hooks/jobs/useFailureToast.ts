import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import {useLanguage} from '../useLanguage';

/** Reports a failed one-tap action in a toast, because its card may have left the list. */
export function useFailureToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const language = useLanguage();
  return error =>
    showToast({
      title: t('jobs.actionFailed'),
      message: getErrorMessage(error, language),
    });
}
