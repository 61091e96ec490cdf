import {parsePastedRows} from '@kushalam/domain/results/pastedRows';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../Button';
import Sheet from '../Sheet';
import TextInput from '../TextInput';

interface PasteSheetProps {
  isVisible: boolean;
  onPaste: (rows: PrintedRow[]) => void;
  onClose: () => void;
}

const MAX_SHOWN_PROBLEM_COUNT = 3;
const MAX_QUOTED_LENGTH = 60;

/** Takes rows copied from a spreadsheet. Nothing is added until every line is clear. */
export default function PasteSheet({
  isVisible,
  onPaste,
  onClose,
}: PasteSheetProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitText(): void {
    const {rows, problems} = parsePastedRows(text);
    if (problems.length > 0) {
      const messages = problems
        .slice(0, MAX_SHOWN_PROBLEM_COUNT)
        .map(({code, lineNumber, line}) =>
          t(`publishing.paste.${code}`, {
            lineNumber,
            line: line.slice(0, MAX_QUOTED_LENGTH),
          }),
        );
      setError(messages.join('\n'));
    } else if (rows.length === 0) {
      setError(t('publishing.paste.noRows'));
    } else {
      onPaste(rows);
      setText('');
      setError(undefined);
      onClose();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('publishing.paste.title')}
      onClose={onClose}
      footer={
        <Button label={t('publishing.paste.action')} onPress={submitText} />
      }>
      <TextInput
        label={t('publishing.paste.label')}
        hint={t('publishing.paste.hint')}
        placeholder="HbA1c, 7.2, %, 4.0 - 5.6"
        value={text}
        error={error}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {height: 160},
});
