import { parsePhone } from './phoneNumber';

it.each(['0788123456', '0788 123 456', '+250 788-123-456', '250788123456', '788123456'])(
  'parses %j as a Rwandan number',
  text => {
    expect(parsePhone(text)).toBe('+250788123456');
  },
);

it('rejects a number that is too short', () => {
  expect(parsePhone('0788 123')).toBeNull();
});
