import type { ServerSettings } from '../../backend/src/config/environment.ts';

/** Listens on a free loopback port. The rate limits are too high for a seed, test or benchmark to reach. */
export function createDevelopmentSettings(mediaDirectory: string): ServerSettings {
  return {
    port: 0,
    host: '127.0.0.1',
    publicUrl: 'https://sidelight.example',
    authSecret: 'development-secret-that-protects-nothing',
    mediaDirectory,
    trustProxyHops: 0,
    moderationEmail: 'moderation@sidelight.example',
    userRequestsPerMinute: 1_000_000,
    signInRequestsPerMinute: 1_000_000,
  };
}
