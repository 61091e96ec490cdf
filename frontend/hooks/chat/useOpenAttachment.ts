import type {StoredFile} from '@kushalam/domain/contract/files';
import {useNavigation} from '@react-navigation/native';

/** With `memberId`, the viewer closes the file if that member withdraws consent. */
export function useOpenAttachment(
  memberId: string | null,
): (file: Pick<StoredFile, 'fileUrl' | 'name' | 'mimeType'>) => void {
  const navigation = useNavigation();
  return ({fileUrl, name, mimeType}) =>
    navigation.navigate('FileViewer', {
      fileUrl,
      title: name,
      contentType: mimeType,
      memberId: memberId ?? undefined,
    });
}
