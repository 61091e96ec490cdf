import type {Gender} from '@kushalam/domain/contract/fields';
import type {UnreadReason} from '@kushalam/domain/results/reading';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {EditableRow, RowEditor} from '../../hooks/publishing/useRowEditor';
import {spacing} from '../../theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Text from '../Text';
import ChecklistRow from './ChecklistRow';
import PasteSheet from './PasteSheet';
import RowSheet from './RowSheet';

interface RowChecklistProps {
  editor: RowEditor;
  gender: Gender | null;
  unreadReason?: UnreadReason | null;
  /** Only a lab marks a result as critical. */
  canMarkCritical?: boolean;
}

/** The rows of a report, to be checked against its file before they are saved. */
export default function RowChecklist({
  editor,
  gender,
  unreadReason,
  canMarkCritical = false,
}: RowChecklistProps): ReactElement {
  const {t} = useTranslation();
  const [editedRow, setEditedRow] = useState<EditableRow | null>(null);
  const [isPasting, setIsPasting] = useState(false);

  return (
    <>
      {unreadReason ? (
        <Callout
          tone="mist"
          icon="info-outline"
          title={t(`records.unread.${unreadReason}`)}
          message={t('records.unread.advice')}
        />
      ) : null}
      {editor.rows.length > 0 && (
        <Card tone="white" style={styles.card}>
          <Text variant="bodyStrong" headingLevel={2} style={styles.title}>
            {t('publishing.rows.title')}
          </Text>
          {editor.rows.map(row => (
            <ChecklistRow
              key={row.key}
              row={row}
              gender={gender}
              canMarkCritical={canMarkCritical}
              onChange={editor.saveRow}
              onEdit={setEditedRow}
            />
          ))}
        </Card>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="add"
          label={t('publishing.rows.add')}
          onPress={() => setEditedRow(editor.createEmptyRow())}
        />
        <Button
          variant="secondary"
          icon="content-paste"
          label={t('publishing.paste.title')}
          onPress={() => setIsPasting(true)}
        />
      </ButtonRow>
      {editedRow && (
        <RowSheet
          row={editedRow}
          editor={editor}
          canMarkCritical={canMarkCritical}
          onClose={() => setEditedRow(null)}
        />
      )}
      <PasteSheet
        isVisible={isPasting}
        onPaste={editor.pasteRows}
        onClose={() => setIsPasting(false)}
      />
      <ConfirmDialog
        // An upload can finish while a sheet is open, and iOS cannot present a second modal beside it.
        isVisible={editor.hasPendingReplacement && !editedRow && !isPasting}
        title={t('publishing.rows.replaceTitle')}
        message={t('publishing.rows.replaceMessage')}
        confirmLabel={t('publishing.rows.replace')}
        cancelLabel={t('publishing.rows.keep')}
        onConfirm={() => editor.answerReplacement(true)}
        onCancel={() => editor.answerReplacement(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs},
  title: {paddingBottom: spacing.sm},
});
