import {familyRoutes, type Member} from '@kushalam/domain/contract/family';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import CooldownCallout from '../CooldownCallout';
import ErrorText from '../ErrorText';
import Sheet from '../Sheet';
import TextField from '../TextField';

interface MemberPhoneSheetProps {
  member: Member;
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Adds or corrects a member's number, and asks for consent there. */
export default function MemberPhoneSheet({
  member,
  ...sheetProps
}: MemberPhoneSheetProps): ReactElement {
  const {t} = useTranslation();
  const cooldown = useCountdown();
  const requestConsent = useApiMutation(familyRoutes.requestConsent, {
    onSuccess() {
      sheetProps.onClose();
      showToast({title: t('family.member.askedAgain', {name: member.name})});
    },
  });
  const form = useSchemaForm(familyRoutes.requestConsent.body, {
    defaultValues: {phone: member.phone ? formatPhone(member.phone) : ''},
    onSubmit: body =>
      requestConsent
        .mutateAsync({params: {id: member.id}, body})
        .catch(cooldown.catchRateLimit),
  });

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={t('family.member.sendRequest')}
          isLoading={form.isSubmitting}
          disabled={cooldown.isRunning}
          onPress={form.submit}
        />
      }>
      <TextField
        control={form.control}
        name="phone"
        label={t('common.fields.phone')}
        hint={t('family.member.phoneHint', {name: member.name})}
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
      <ErrorText error={form.submitError} />
      <CooldownCallout cooldown={cooldown} />
    </Sheet>
  );
}
