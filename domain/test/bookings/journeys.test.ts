import {describe, expect, test} from 'vitest';
import {GATEWAY_WAIT} from '../../src/bookings/checkoutSteps';
import {CLOSE, STAY} from '../../src/bookings/journey';
import {JOURNEYS} from '../../src/bookings/journeys';

describe.each(Object.entries(JOURNEYS))('the %s journey', (_type, journey) => {
  const stages = Object.entries(journey.stages);
  const waitingStages = stages.flatMap(([name, {wait, transitions}]) =>
    wait ? [{name, wait, transitions}] : [],
  );

  function isClosedByTimeouts(stage: string): boolean {
    const {wait, transitions} = journey.stages[stage];
    const target = transitions[wait?.timeoutStep ?? ''];
    return typeof target === 'string'
      ? isClosedByTimeouts(target)
      : target === CLOSE;
  }

  test('no family waits for ever', () => {
    const openEnded = waitingStages.filter(
      ({name, wait}) => wait !== GATEWAY_WAIT && !isClosedByTimeouts(name),
    );
    expect(openEnded.map(stage => stage.name)).toEqual([]);
  });

  test('a family can take a refund wherever a provider can be overdue', () => {
    const withoutRemedy = waitingStages.filter(
      ({wait, transitions}) =>
        wait.overdueStep &&
        (transitions[wait.overdueStep] !== STAY ||
          transitions.refund_chosen !== CLOSE),
    );
    expect(withoutRemedy.map(stage => stage.name)).toEqual([]);
  });

  test('a family is told what every wait is for', () => {
    const withoutText = waitingStages.filter(
      ({wait}) => !journey.texts.waits[wait.step],
    );
    expect(withoutText.map(stage => stage.name)).toEqual([]);
  });

  test('a family that paid with a credit is promised no money', () => {
    const hints = waitingStages
      .map(({wait}) => journey.texts.waits[wait.step])
      .flatMap(text => [text?.hint, text?.overdue?.hint]);
    expect(JSON.stringify(hints)).not.toMatch(/money|पैसे|డబ్బు/);
  });

  test('a payer can be refunded late money in every stage', () => {
    const steps = [
      'paid_late',
      'refund_started',
      'refund_delayed',
      'refund_completed',
    ];
    const withoutRefund = stages.filter(([, {transitions}]) =>
      steps.some(step => !transitions[step]),
    );
    expect(withoutRefund.map(([name]) => name)).toEqual([]);
  });

  test('a step shows the same amounts in every language', () => {
    const listPlaceholders = (text = '') => text.match(/{\w+}/g)?.sort();
    for (const {title} of Object.values(journey.texts.steps)) {
      expect(listPlaceholders(title?.hi)).toEqual(listPlaceholders(title?.en));
      expect(listPlaceholders(title?.te)).toEqual(listPlaceholders(title?.en));
    }
  });
});
