import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Callout from '../Callout';
import ScrollBody from '../ScrollBody';
import TextInput from '../TextInput';

interface PasswordPromptProps {
  /** The password that was last refused, if any. */
  refusedPassword: string | undefined;
  onSubmit: (password: string) => void;
}

export default function PasswordPrompt({
  refusedPassword,
  onSubmit,
}: PasswordPromptProps): ReactElement {
  const {t} = useTranslation();
  const [password, setPassword] = useState(refusedPassword ?? '');
  return (
    <ScrollBody>
      <Callout
        tone="sage"
        icon="lock"
        title={t('records.viewer.lockedTitle')}
        message={t('records.viewer.lockedMessage')}
      />
      <TextInput
        label={t('records.viewer.password')}
        value={password}
        error={
          password === refusedPassword
            ? t('records.viewer.wrongPassword')
            : undefined
        }
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button
        label={t('records.viewer.unlock')}
        disabled={password === ''}
        onPress={() => onSubmit(password)}
      />
    </ScrollBody>
  );
}
