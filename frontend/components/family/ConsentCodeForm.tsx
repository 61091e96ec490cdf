import {familyRoutes, type Member} from '@kushalam/domain/contract/family';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import Button from '../Button';
import CodeField from '../CodeField';
import CooldownCallout from '../CooldownCallout';
import ErrorText from '../ErrorText';
import Text from '../Text';

interface ConsentCodeFormProps {
  member: Member;
  phone: string;
}

export default function ConsentCodeForm({
  member,
  phone,
}: ConsentCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const cooldown = useCountdown();
  const submitCode = useApiMutation(familyRoutes.submitConsentCode);
  const form = useSchemaForm(familyRoutes.submitConsentCode.body, {
    defaultValues: {code: ''},
    onSubmit: body =>
      submitCode
        .mutateAsync({params: {id: member.id}, body})
        .catch(cooldown.catchRateLimit),
  });

  return (
    <>
      <Text>
        {t('family.member.requestSent', {
          name: member.name,
          phone: formatPhone(phone),
        })}
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('family.member.code')}
        readOnly={cooldown.isRunning}
        onComplete={form.submit}
      />
      <ErrorText error={form.submitError} />
      <CooldownCallout cooldown={cooldown} />
      <Button
        label={t('family.member.confirmCode')}
        isLoading={form.isSubmitting}
        disabled={cooldown.isRunning}
        onPress={form.submit}
      />
    </>
  );
}
