import {render, screen} from '@testing-library/react-native';
import Text from '../../components/Text';
import {en} from '../../locales/en';
import {hi} from '../../locales/hi';
import {te} from '../../locales/te';
import {splitScriptRuns} from '../../theme/fonts';

function listStrings(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listStrings(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(translations: object) {
  return Object.fromEntries(
    listStrings(translations).map(([key, text]) => [
      key,
      // A singular form may spell out its count.
      new Set(
        text
          .match(/{{\w+}}/g)
          ?.filter(name => !key.endsWith('_one') || name !== '{{count}}'),
      ),
    ]),
  );
}

test('a name in three scripts is drawn with the font of each', () => {
  render(<Text variant="title">K. లక్ష్మి देवी</Text>);
  expect(screen.getByText('K. లక్ష్మి देवी')).toHaveStyle({
    fontFamily: 'NotoSans-ExtraBold',
  });
  expect(screen.getByText('లక్ష్మి')).toHaveStyle({
    fontFamily: 'NotoSansTelugu-ExtraBold',
  });
  expect(screen.getByText('देवी')).toHaveStyle({
    fontFamily: 'NotoSansDevanagari-ExtraBold',
  });
});

test('a Telugu word with a zero-width non-joiner stays in one run', () => {
  expect(splitScriptRuns('2 బుకింగ్\u200Cలు')).toEqual(['2 ', 'బుకింగ్\u200Cలు']);
});

describe.each([
  ['Hindi', hi, /\p{Script=Telugu}/u],
  ['Telugu', te, /\p{Script=Devanagari}/u],
])('%s text', (_language, translations, otherScript) => {
  test('has the same placeholders as the English', () => {
    expect(mapPlaceholders(translations)).toEqual(mapPlaceholders(en));
  });

  test("has no letter of the other language's script", () => {
    expect(
      listStrings(translations).filter(([, text]) => otherScript.test(text)),
    ).toEqual([]);
  });
});
