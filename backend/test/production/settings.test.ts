import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {readSettings} from '../../src/settings';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/kushalam',
  TOKEN_SECRET: randomBytes(48).toString('base64'),
  OPERATOR_NAME: 'Kushalam Health',
  OPERATOR_EMAIL: 'privacy@kushalam.example',
};

test('the defaults expose nothing and trust nobody', () => {
  expect(readSettings(REQUIRED_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    MONITORING_HOST: '127.0.0.1',
    ALLOWED_ORIGINS: [],
    TRUSTED_PROXY_COUNT: 0,
  });
});

test('an empty variable has its default', () => {
  expect(readSettings({...REQUIRED_ENVIRONMENT, PORT: ''}).PORT).toBe(4000);
});

test.each([
  [{TOKEN_SECRET: 'changeme'}, 'TOKEN_SECRET: must be at least 32 random'],
  [
    {TOKEN_SECRET: 'secret'.repeat(8)},
    'TOKEN_SECRET: must be at least 32 random',
  ],
  [{ALLOWED_ORIGINS: '*'}, 'ALLOWED_ORIGINS: must be origins'],
  [{TURN_URLS: 'turn:127.0.0.1'}, 'TURN_SECRET: is required with TURN_URLS'],
  [{S3_BUCKET: 'files'}, 'S3_ENDPOINT: is required'],
])('%o is refused with its cause', (environment, expected) => {
  expect(() => readSettings({...REQUIRED_ENVIRONMENT, ...environment})).toThrow(
    expected,
  );
});
