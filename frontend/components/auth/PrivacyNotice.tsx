import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

const SECTIONS = [
  {key: 'kept', icon: 'folder'},
  {key: 'purpose', icon: 'favorite'},
  {key: 'audience', icon: 'visibility'},
  {key: 'control', icon: 'verified-user'},
] as const;

export default function PrivacyNotice(): ReactElement[] {
  const {t} = useTranslation();
  return SECTIONS.map(({key, icon}) => (
    <Card key={key} tone={key === 'control' ? 'sage' : 'cream'}>
      <Row>
        <Icon name={icon} />
        <Text variant="heading" headingLevel={2}>
          {t(`auth.privacy.${key}.title`)}
        </Text>
      </Row>
      <Text>{t(`auth.privacy.${key}.message`)}</Text>
    </Card>
  ));
}
