import { expect, test } from 'vitest';
import { formatAddress, parseAddress } from '../address';

test.each([
  ['192.168.1.20', '192.168.1.20:8443'],
  ['  192.168.1.20 : 9000\n', '192.168.1.20:9000'],
  ['192. 168. 1. 20.', '192.168.1.20:8443'],
  ['192,168,1,20', '192.168.1.20:8443'],
  ['192.168.001.020', '192.168.1.20:8443'],
  ['10.0.0.100', '10.0.0.100:8443'],
  ['１９２。１６８．１．２０：９０００', '192.168.1.20:9000'],
  ['\u202a192.168.1.20\u202c\u00a0', '192.168.1.20:8443'],
  ['HTTPS://Hearthroll.Local/', 'hearthroll.local:8443'],
  ['<https://hearthroll.local.:443/api/v1/hello?a=b#c>', 'hearthroll.local:443'],
  ['“our–attic.local”', 'our-attic.local:8443'],
  ['attic:', 'attic:8443'],
  ['::1', '[::1]:8443'],
  ['FE80::1%en0', '[fe80::1%en0]:8443'],
  ['https://[fd00::20]:9000/', '[fd00::20]:9000'],
])('reads %j as %s', (typed, expected) => {
  expect(formatAddress(parseAddress(typed))).toBe(expected);
  expect(parseAddress(expected)).toEqual(parseAddress(typed));
});

test.each([
  '',
  'https://',
  'my device',
  '192.168.1',
  '192.168.1.256',
  '192.168.1.20 8443',
  'attic:0',
  'attic:65536',
  'attic:port',
  'ftp://attic',
  'anna@attic',
  'attic\r\nx: y',
  '[::1',
])('refuses %j', (typed) => {
  expect(() => parseAddress(typed)).toThrow(expect.objectContaining({ code: 'ADDRESS_INVALID' }));
});
