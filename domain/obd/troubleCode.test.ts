import { getCodeSystem, parseTroubleCode } from './troubleCode';

it.each(['p0133', 'P 0133', ' P-0133 ', 'PO133'])('reads %j as P0133', text => {
  expect(parseTroubleCode(text)).toBe('P0133');
});

it.each(['', '0133', 'P133', 'P4133', 'X0133', 'P0133 P0171'])('rejects %j', text => {
  expect(parseTroubleCode(text)).toBeNull();
});

it('assigns no subsystem to a manufacturer-specific code', () => {
  expect(getCodeSystem('P1349')).toBe('powertrain');
});
