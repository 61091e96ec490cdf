import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import type {Call} from '../../hooks/calls/useCall';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import ScrollBody from '../ScrollBody';
import Text from '../Text';

interface CaptureHelpProps {
  call: Call;
  onOpenChat: () => void;
}

/** Explains a camera or microphone that did not open, and offers the ways to consult without it. */
export default function CaptureHelp({
  call: {client, state},
  onOpenChat,
}: CaptureHelpProps): ReactElement {
  const {t} = useTranslation();
  const {launcher} = useDevice();
  const {microphoneFailure, cameraFailure} = state;
  const device = microphoneFailure ? 'microphone' : 'camera';
  const failure = microphoneFailure ?? cameraFailure ?? 'unavailable';

  return (
    <ScrollBody>
      <Callout
        icon={microphoneFailure ? 'mic-off' : 'videocam-off'}
        title={t(`calls.${device}.${failure}.title`)}
        message={t(`calls.${device}.${failure}.message`)}>
        <ButtonRow>
          {failure === 'denied' && (
            <Button
              variant="white"
              label={t('calls.openSettings')}
              onPress={() => void launcher.openSettings()}
            />
          )}
          <Button
            variant="white"
            label={t('common.retry')}
            onPress={client.retryCapture}
          />
        </ButtonRow>
      </Callout>
      <Text>{t(`calls.${device}.alternative`)}</Text>
      {!microphoneFailure && (
        <Button
          icon="call"
          label={t('calls.continueWithAudio')}
          onPress={client.continueWithoutCapture}
        />
      )}
      <Button
        variant={microphoneFailure ? 'primary' : 'secondary'}
        icon="chat"
        label={t('calls.continueWithChat')}
        onPress={() => {
          client.setMicrophoneOn(false);
          client.setCameraOn(false);
          client.continueWithoutCapture();
          onOpenChat();
        }}
      />
    </ScrollBody>
  );
}
