import {getRecordTitle} from '@kushalam/domain/contract/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import Button from '../Button';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import RecordChecklist, {type RecordChecklistProps} from './RecordChecklist';

export default function AttachmentField(
  props: RecordChecklistProps,
): ReactElement {
  const {value, onChange} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame hint={t('consults.records.hint')}>
      {value.length > 0 && (
        <ListGroup>
          {value.map(record => {
            const title = getRecordTitle(record, language);
            return (
              <ListRow
                key={record.id}
                icon="description"
                title={title}
                subtitle={format.date(record.date)}
                trailing={
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('consults.remove', {name: title})}
                    onPress={() =>
                      onChange(value.filter(other => other !== record))
                    }
                  />
                }
              />
            );
          })}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon="attach-file"
        label={t('consults.records.attach')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('consults.records.attach')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        }>
        <RecordChecklist {...props} />
      </Sheet>
    </FieldFrame>
  );
}
