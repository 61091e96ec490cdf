import {
  CRITICAL_REPEAT_MINUTES,
  criticalResultRoutes,
} from '@kushalam/domain/contract/criticalResults';
import type {ReportDraft} from '@kushalam/domain/contract/reports';
import {interpretRow} from '@kushalam/domain/results/interpretRow';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ChoiceGroup from '../ChoiceGroup';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import CriticalValues from '../results/CriticalValues';
import Screen from '../Screen';
import type {ScreenHeaderProps} from '../ScreenHeader';
import Text from '../Text';
import CriticalCallList from './CriticalCallList';
import RowFields from './RowFields';

/** Tells the family of one critical value without waiting for the report. */
export default function CriticalResultForm({
  draft,
  header,
}: {
  draft: ReportDraft;
  header: ScreenHeaderProps;
}): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const [rowToConfirm, setRowToConfirm] = useState<PrintedRow | null>(null);
  const form = useSchemaForm(criticalResultRoutes.markCriticalResult.body, {
    defaultValues: {test: '', value: '', unit: '', range: ''},
    onSubmit: setRowToConfirm,
  });
  const testName = useWatch({control: form.control, name: 'test'});
  const unitsByTestName = new Map(
    draft.rows.map(({test, unit}) => [test, unit]),
  );
  const alert = useApiMutation(criticalResultRoutes.markCriticalResult, {
    onSuccess() {
      showToast({title: t('publishing.critical.done')});
      closeScreen();
    },
  });

  function selectTest(name: string): void {
    form.setValue('test', name, {shouldValidate: true});
    form.setValue('unit', unitsByTestName.get(name) ?? '');
    form.setFocus('value');
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          variant="danger"
          icon="warning"
          label={t('publishing.critical.action')}
          onPress={form.submit}
        />
      }>
      <Text color="muted">
        {t('publishing.critical.intro', {minutes: CRITICAL_REPEAT_MINUTES})}
      </Text>
      {unitsByTestName.size > 0 && (
        <ChoiceGroup
          layout="scroll"
          label={t('publishing.critical.bookedTests')}
          options={[...unitsByTestName.keys()].map(name => ({
            value: name,
            label: name,
          }))}
          value={testName}
          onChange={selectTest}
        />
      )}
      <RowFields control={form.control} />
      <CriticalCallList bookingId={draft.bookingId} />
      <DiscardGuard when={form.formState.isDirty} />
      {rowToConfirm && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('publishing.critical.confirmTitle', {
            name: draft.patient.name,
          })}
          confirmLabel={t('publishing.critical.action')}
          isLoading={alert.isPending}
          error={alert.error}
          onConfirm={() =>
            alert.mutate({params: {id: draft.bookingId}, body: rowToConfirm})
          }
          onCancel={() => setRowToConfirm(null)}>
          <CriticalValues
            values={[
              {
                ...rowToConfirm,
                ...interpretRow(rowToConfirm, draft.patient.gender),
                isCritical: true,
              },
            ]}
          />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
