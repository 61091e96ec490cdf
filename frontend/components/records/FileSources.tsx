import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import type {FileUpload} from '../../hooks/records/useFileUpload';
import Button from '../Button';
import Callout from '../Callout';
import Card from '../Card';
import ErrorMessage from '../ErrorMessage';
import ErrorText from '../ErrorText';
import Row from '../Row';
import Text from '../Text';
import Tile from '../Tile';

/** The ways to choose a file, with the outcome of the last attempt. */
export default function FileSources({
  fileUpload: {state, pickFile},
  hint,
}: {
  fileUpload: FileUpload;
  hint?: string;
}): ReactElement {
  const {t} = useTranslation();
  const {launcher} = useDevice();
  return (
    <>
      {state.status === 'failed' && (
        <Card tone="white">
          <Text variant="bodyStrong">{state.fileName}</Text>
          <ErrorText error={state.error} />
          {state.retry && (
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={state.retry}
            />
          )}
        </Card>
      )}
      {state.status === 'denied' && (
        <Callout icon="no-photography" message={t('records.file.denied')}>
          <Button
            label={t('records.file.openSettings')}
            onPress={() => void launcher.openSettings()}
          />
        </Callout>
      )}
      {state.status === 'unavailable' && (
        <ErrorMessage message={t('records.file.unavailable')} />
      )}
      <Row>
        <Tile
          tone="sage"
          icon="upload-file"
          label={t('records.file.pickDocument')}
          onPress={() => pickFile('pickDocument')}
        />
      </Row>
      <Row wrap align="stretch">
        <Tile
          icon="photo-camera"
          label={t('records.file.takePhoto')}
          onPress={() => pickFile('takePhoto')}
        />
        <Tile
          icon="photo-library"
          label={t('records.file.pickPhoto')}
          onPress={() => pickFile('pickPhoto')}
        />
      </Row>
      <Text variant="small" color="muted" align="center">
        {t('records.file.limits')} {hint}
      </Text>
    </>
  );
}
