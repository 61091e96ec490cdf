import type {StoredFile} from '@kushalam/domain/contract/files';
import type {Reading} from '@kushalam/domain/results/reading';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {spacing} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

interface ChosenFileProps {
  file: StoredFile;
  reading?: Reading;
  /** The ways to choose another file, shown on request. */
  children: ReactNode;
}

export default function ChosenFile({
  file,
  reading,
  children,
}: ChosenFileProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {useFontScale} = useDevice();
  const flexBasis = 180 * useFontScale();
  const [isChanging, setIsChanging] = useState(false);
  const pageCount = reading?.pageCount ?? 0;
  const valueCount = reading?.rows.filter(({value}) => value).length ?? 0;
  const summary = joinDetails([
    pageCount > 0 && t('records.file.pageCount', {count: pageCount}),
    valueCount > 0 && t('records.file.valueCount', {count: valueCount}),
  ]);

  return (
    <>
      <Card style={styles.card}>
        <Row wrap gap={spacing.xs}>
          <Row style={[styles.file, {flexBasis}]}>
            <Icon
              name={
                file.mimeType === 'application/pdf' ? 'picture-as-pdf' : 'image'
              }
              size={30}
            />
            <View style={styles.text}>
              <Text variant="bodyStrong">{file.name}</Text>
              {summary ? (
                <Text variant="small" color="muted">
                  {summary}
                </Text>
              ) : null}
            </View>
          </Row>
          <Row gap={0} style={styles.action}>
            <Button
              style={styles.action}
              variant="secondary"
              label={t('records.file.view')}
              onPress={() =>
                navigation.navigate('FileViewer', {
                  fileUrl: file.fileUrl,
                  contentType: file.mimeType,
                  title: file.name,
                })
              }
            />
            <IconButton
              variant="plain"
              icon={isChanging ? 'expand-less' : 'swap-horiz'}
              label={t(
                isChanging ? 'records.file.keep' : 'records.file.change',
              )}
              onPress={() => setIsChanging(!isChanging)}
            />
          </Row>
        </Row>
      </Card>
      {isChanging && children}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md, paddingRight: spacing.xs},
  // The file takes the spare width; the buttons fill a line only when they wrap.
  file: {flexGrow: 1000, flexShrink: 1},
  action: {flexGrow: 1},
  text: {flex: 1},
});
