import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEasyHome} from '../../hooks/useEasyHome';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Text from '../Text';

export default function EasyHomeOffer(): ReactElement | null {
  const {t} = useTranslation();
  const {shouldOffer, setEnabled} = useEasyHome();
  if (!shouldOffer) {
    return null;
  }
  return (
    <Card>
      <Text variant="headline" headingLevel={2}>
        {t('home.easy.offer')}
      </Text>
      <Text>{`${t('home.easy.description')} ${t('home.easy.offerNote')}`}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('home.easy.decline')}
          onPress={() => setEnabled(false)}
        />
        <Button
          label={t('home.easy.accept')}
          onPress={() => setEnabled(true)}
        />
      </ButtonRow>
    </Card>
  );
}
