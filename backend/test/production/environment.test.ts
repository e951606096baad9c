import { expect, it } from 'vitest';
import { parseEnvironment } from '../../src/config/environment.ts';
import { createProductionEnvironment } from '../support/productionProcess.ts';

const environment = createProductionEnvironment({
  databaseUrl: 'postgres://127.0.0.1/sidelight',
  smtpPort: 25,
  mediaDirectory: 'media',
});

it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET', 'PUBLIC_URL', 'MEDIA_DIRECTORY'])(
  'names %s when it is missing',
  (variableName) => {
    expect(() => parseEnvironment({ ...environment, [variableName]: undefined })).toThrow(variableName);
  },
);

it('rejects a short AUTH_SECRET', () => {
  expect(() => parseEnvironment({ ...environment, AUTH_SECRET: 'secret' })).toThrow('at least 32 characters');
});

it('treats an empty optional variable as unset', () => {
  expect(parseEnvironment({ ...environment, PORT: '' }).settings.port).toBe(4000);
});

it('normalizes a PUBLIC_URL that was saved with a trailing slash', () => {
  const { settings } = parseEnvironment({ ...environment, PUBLIC_URL: 'https://walks.example/\r' });

  expect(settings.publicUrl).toBe('https://walks.example');
});

it('uses the address of MAIL_FROM for moderation by default', () => {
  expect(parseEnvironment(environment).settings.moderationEmail).toBe('hello@sidelight.example');
});
