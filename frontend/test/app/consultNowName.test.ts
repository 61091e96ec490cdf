import {CONSULT_NOW_TEXTS} from '@kushalam/domain/bookings/data/consultTexts';
import {LANGUAGES} from '@kushalam/domain/language';
import {i18n} from '../../locales';

test.each(LANGUAGES)(
  'Consult Now has one name in %s, which fits a nutritionist too',
  async language => {
    await i18n.changeLanguage(language);
    const name = CONSULT_NOW_TEXTS.typeName[language];
    expect(i18n.t('consults.now.title')).toBe(name);
    expect(name).not.toMatch(/doctor|डॉक्टर|డాక్టర్/i);
  },
);
