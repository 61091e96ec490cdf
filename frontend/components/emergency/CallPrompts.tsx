import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../Card';
import Text from '../Text';
import BulletList from './BulletList';

const PROMPTS = ['where', 'what', 'who', 'callback'] as const;

/** What to say when the phone holds no member's card. */
export default function CallPrompts(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {t('emergency.card.title')}
      </Text>
      <BulletList
        items={PROMPTS.map(prompt => t(`emergency.card.prompts.${prompt}`))}
      />
    </Card>
  );
}
