import fc from 'fast-check';
import {parseInviteLink} from './linking';

test.each([
  'pitchkey://join/a_B-9',
  'https://pitchkey.example/join/a_B-9',
  'http://localhost:3000/join/a_B-9/',
  'https://pitchkey.example/join/a_B-9?fbclid=1&inviteToken=other',
  'https://pitchkey.example/join/a_B-9).',
])('%s gives its token', url => {
  expect(parseInviteLink(url)).toBe('a_B-9');
});

test.each(['pitchkey://join/', 'pitchkey://join/%E0', 'https://pitchkey.example/s/AbCd1234', ''])(
  '"%s" is not an invite',
  url => {
    expect(parseInviteLink(url)).toBeUndefined();
  },
);

test('any base64url token survives the link', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{22}$/), token => {
      expect(parseInviteLink(`pitchkey://join/${token}`)).toBe(token);
    }),
  );
});
