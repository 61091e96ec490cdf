import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useOperator} from '../../hooks/account/useOperator';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import SectionTitle from '../SectionTitle';
import Text from '../Text';

/** Lets a long address wrap before its @, rather than inside a word. */
const ZERO_WIDTH_SPACE = '\u200B';

export default function OperatorContact(): ReactElement {
  const {t} = useTranslation();
  const {launcher} = useDevice();
  const operator = useOperator();

  return (
    <>
      <SectionTitle title={t('auth.contact.title')} />
      <QueryView query={operator}>
        {({name, email, phone}) => (
          <>
            <Text>{t('auth.contact.message', {name})}</Text>
            <ListGroup>
              <ListRow
                icon="mail-outline"
                title={t('auth.contact.email')}
                subtitle={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
                onPress={() => void launcher.openUrl(`mailto:${email}`)}
              />
              {phone ? (
                <ListRow
                  icon="call"
                  title={t('common.call')}
                  subtitle={formatPhone(phone)}
                  onPress={() => void launcher.openDialler(phone)}
                />
              ) : null}
            </ListGroup>
          </>
        )}
      </QueryView>
    </>
  );
}
