import {printedRowSchema} from '@kushalam/domain/results/row';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditableRow, RowEditor} from '../../hooks/publishing/useRowEditor';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Checkbox from '../Checkbox';
import Sheet from '../Sheet';
import RowFields from './RowFields';

interface RowSheetProps {
  row: EditableRow;
  editor: RowEditor;
  canMarkCritical: boolean;
  onClose: () => void;
}

/** Adds, fixes or removes one row. */
export default function RowSheet({
  row,
  editor,
  canMarkCritical,
  onClose,
}: RowSheetProps): ReactElement {
  const {t} = useTranslation();
  const [isCritical, setIsCritical] = useState(row.isCritical);
  const isNew = !editor.rows.some(({key}) => key === row.key);
  const form = useSchemaForm(printedRowSchema, {
    defaultValues: row,
    onSubmit(values) {
      editor.saveRow({...values, key: row.key, isCritical});
      onClose();
    },
  });
  // Dismissing the sheet keeps what was typed. Only removing the row discards it.
  const isChanged = form.hasUnsavedChanges || isCritical !== row.isCritical;

  function removeRow(): void {
    editor.removeRow(row.key);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={
        isNew
          ? t('publishing.rows.add')
          : t('publishing.rows.edit', {name: row.test})
      }
      onClose={isChanged ? form.submit : onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isNew ? 'common.cancel' : 'publishing.rows.remove')}
            onPress={removeRow}
          />
          <Button label={t('common.done')} onPress={form.submit} />
        </ButtonRow>
      }>
      <RowFields control={form.control} />
      {canMarkCritical && (
        <Checkbox
          label={t('publishing.rows.markCritical')}
          description={t('publishing.rows.markCriticalHint')}
          isChecked={isCritical}
          onChange={setIsCritical}
        />
      )}
    </Sheet>
  );
}
