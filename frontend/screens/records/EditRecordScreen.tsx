import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import QueryView from '../../components/QueryView';
import RecordEditor from '../../components/records/RecordEditor';
import Screen from '../../components/Screen';
import {useRecord} from '../../hooks/records/useRecord';
import type {ScreenProps} from '../../navigation/routes';

export default function EditRecordScreen({
  route,
}: ScreenProps<'EditRecord'>): ReactElement {
  const {t} = useTranslation();
  const query = useRecord(route.params.recordId);
  return query.data ? (
    <RecordEditor record={query.data} />
  ) : (
    <Screen title={t('records.form.editTitle')} query={query}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
