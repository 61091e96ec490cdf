import type {ReactElement} from 'react';
import FileView from '../../components/records/FileView';
import Screen from '../../components/Screen';
import {useMember} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function FileViewerScreen({
  route,
}: ScreenProps<'FileViewer'>): ReactElement {
  const {contentType = 'application/pdf', ...params} = route.params;
  const member = useMember(params.memberId);
  return (
    <Screen
      title={params.title}
      subtitle={member?.name}
      backIcon="close"
      isScrollable={false}>
      <FileView key={params.fileUrl} {...params} contentType={contentType} />
    </Screen>
  );
}
