import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config';

describe('parseConfig', () => {
  it('listens on loopback by default', () => {
    expect(parseConfig({})).toMatchObject({ HOST: '127.0.0.1' });
  });

  it('trusts no proxy by default', () => {
    expect(parseConfig({})).toMatchObject({ TRUSTED_PROXY_COUNT: 0 });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ PORT: '', PUSH_GATEWAY_URL: ' ' })).toEqual(parseConfig({}));
  });

  it.each([
    ['PORT', { PORT: '70000' }],
    ['TRUSTED_PROXY_COUNT', { TRUSTED_PROXY_COUNT: 'true' }],
    ['PUSH_GATEWAY_URL', { PUSH_GATEWAY_URL: 'localhost:8088', APNS_TOPIC: 'com.example' }],
    ['APNS_TOPIC', { PUSH_GATEWAY_URL: 'http://127.0.0.1:8088' }],
  ])('names %s when it is invalid', (variableName, environment) => {
    expect(() => parseConfig(environment)).toThrow(variableName);
  });
});
