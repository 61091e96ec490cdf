import type {Attachment} from '@kushalam/domain/contract/attachments';
import {getRecordTitle} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

/** The records attached to a booking, which the family and the provider can open. */
export default function AttachmentList({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement {
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {attachments.map(attachment => {
        const title = getRecordTitle(attachment, language);
        const {fileUrl, mimeType: contentType} = attachment.file;
        return (
          <ListRow
            key={attachment.id}
            icon="attach-file"
            title={title}
            subtitle={format.date(attachment.date)}
            onPress={() =>
              navigation.navigate('FileViewer', {fileUrl, title, contentType})
            }
          />
        );
      })}
    </ListGroup>
  );
}
