import { buildUssdCode } from './buildUssdCode';

const PAYEE = { phone: '+250788000100', mobileMoneyCode: null };

it('pays a merchant code', () => {
  expect(buildUssdCode({ ...PAYEE, mobileMoneyCode: '012345' }, 13_600, null)).toBe(
    '*182*8*1*012345*13600#',
  );
});

it('pays a number on the same network', () => {
  expect(buildUssdCode(PAYEE, 500, '+250798000001')).toBe('*182*1*1*0788000100*500#');
});

it('pays a number on another network', () => {
  expect(buildUssdCode(PAYEE, 500, '+250728000001')).toBe('*182*1*2*0788000100*500#');
});

it('has no code for a landline', () => {
  expect(buildUssdCode({ ...PAYEE, phone: '+250252123456' }, 500, null)).toBeNull();
});
