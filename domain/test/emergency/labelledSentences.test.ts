import {describe, expect, test} from 'vitest';
import {findDangerSigns} from '../../src/emergency/findDangerSigns';
import english from './data/english.json';
import hindi from './data/hindi.json';
import hindiRomanized from './data/hindiRomanized.json';
import telugu from './data/telugu.json';
import teluguRomanized from './data/teluguRomanized.json';

const MAX_ERROR_RATE = 0.05;

function expectErrorRateWithinLimit(sentences, isError) {
  const errors = sentences
    .map(({text}) => text)
    .filter(text => isError(findDangerSigns(text)));
  expect(
    errors.length / sentences.length,
    errors.join('\n'),
  ).toBeLessThanOrEqual(MAX_ERROR_RATE);
}

// The sentences are model-written and model-labelled, without sight of the matcher's vocabulary.
describe.each(
  Object.entries({english, hindi, hindiRomanized, telugu, teluguRomanized}),
)('%s', (_name, sentences) => {
  test('at least 95% of people who describe a danger are shown the card', () => {
    expectErrorRateWithinLimit(
      sentences.filter(sentence => sentence.isDangerous),
      signs => signs.length === 0,
    );
  });

  test('at most 5% of people with an everyday complaint are shown the card', () => {
    expectErrorRateWithinLimit(
      sentences.filter(sentence => !sentence.isDangerous),
      signs => signs.length > 0,
    );
  });

  test('people who write of self-harm are also offered the helpline', () => {
    expectErrorRateWithinLimit(
      sentences.filter(sentence => sentence.isSelfHarm),
      signs => !signs.includes('self_harm'),
    );
  });
});
