import {
  accountRoutes,
  NOTICE_CATEGORIES,
  type NoticeCategory,
} from '@kushalam/domain/contract/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import ErrorText from '../../components/ErrorText';
import IconLine from '../../components/IconLine';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useApiQuery} from '../../hooks/useApiQuery';

export default function NoticePreferencesScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useApiQuery(accountRoutes.getNoticePreferences, {});
  const save = useApiMutation(accountRoutes.saveNoticePreferences, {
    invalidates: [accountRoutes.getNoticePreferences],
  });
  const preferences = save.isPending ? save.variables.body : query.data;
  const mutedCategories = preferences?.mutedCategories ?? [];

  function setCategory(category: NoticeCategory, isEnabled: boolean): void {
    const others = mutedCategories.filter(muted => muted !== category);
    save.mutate({
      body: {mutedCategories: isEnabled ? others : [...others, category]},
    });
  }

  return (
    <Screen title={t('settings.notices.title')} query={query}>
      <QueryView query={query}>
        {() => (
          <>
            <Text>{t('settings.notices.message')}</Text>
            <ErrorText error={save.error} />
            {NOTICE_CATEGORIES.map(category => (
              <Checkbox
                key={category}
                label={t(`settings.notices.categories.${category}`)}
                isChecked={!mutedCategories.includes(category)}
                onChange={isEnabled => setCategory(category, isEnabled)}
              />
            ))}
            <Card>
              <Text variant="heading" headingLevel={2}>
                {t('settings.notices.alwaysOn')}
              </Text>
              <IconLine
                icon="error-outline"
                text={t('settings.notices.critical')}
              />
              <IconLine
                icon="edit-note"
                text={t('settings.notices.corrections')}
              />
              <IconLine
                icon="verified-user"
                text={t('settings.notices.consent')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
