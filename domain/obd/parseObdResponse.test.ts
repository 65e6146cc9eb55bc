import fc from 'fast-check';
import { SimulatedStream } from '../../dev/obd/SimulatedStream';
import { Elm327Client } from '../../src/services/obd/Elm327Client';
import { parseObdResponse } from './parseObdResponse';

const MALFORMED = { error: 'malformed' };
const VIN = { vin: 'JTMBD33V905012345' };

const CASES = [
  ['a legacy code', '3', '03', '43 01 33 00 00 00 00', { codes: ['P0133'] }],
  ['the same bytes on CAN', 'A6', '03', '43 01 33 00 00 00 00', { codes: ['P3300'] }],
  ['an odd byte count without a protocol', null, '03', '43011500000000', { codes: ['P0115'] }],
  ['an even byte count without a protocol', null, '03', '43010115', { codes: ['P0115'] }],
  [
    'echo and progress lines',
    'A8',
    '03',
    '03\r\nSEARCHING...\r\n43 01 04 01',
    { codes: ['P0401'] },
  ],
  ['a zero count', '6', '07', '47 00', { codes: [] }],
  [
    'every system letter',
    '5',
    '03',
    '43 02 01 41 10 92 34\r43 C1 21 00 00 00 00',
    { codes: ['P0201', 'C0110', 'B1234', 'U0121'] },
  ],
  [
    'a second ECU between frames',
    '6',
    '03',
    '008\r0:430301000110\r43010110\r1:01205555555555',
    { codes: ['P0100', 'P0110', 'P0120'] },
  ],
  ['a missing frame', '6', '03', '008\r0:430301000110', MALFORMED],
  ['a short frame', '6', '03', '008\r0:43030100\r1:01205555555555', MALFORMED],
  [
    'interleaved multi-frame messages',
    '6',
    '03',
    '008\r0:430301000110\r008\r0:430307000705\r1:0710\r1:0120',
    MALFORMED,
  ],
  ['fewer codes than the count', '6', '03', '43 02 01 00', MALFORMED],
  ['response pending', '6', '07', '7F 07 78\r47 01 03 04', { codes: ['P0304'] }],
  ['response pending alone', '6', '03', '7F 03 78', { error: 'no_data' }],
  ['a slow bus start', '3', '07', 'BUS INIT: ...OK\r47 04 02 00 00 00 00', { codes: ['P0402'] }],
  ['no data for a code list', '3', '0A', 'NO DATA', { codes: [] }],
  ['an unsupported service', '5', '0A', '7F 0A 11', { error: 'rejected' }],
  ['one rejecting ECU', '6', '0A', '4a010a7f\r7F0A11', { codes: ['P0A7F'] }],
  ['cleared codes', '6', '04', '44\r44', { codes: [] }],
  ['a rejected clear', '3', '04', '7F0422', { error: 'rejected' }],
  ['a freeze frame code', '6', '020200', '4202000171', { codes: ['P0171'] }],
  ['an empty freeze frame', '6', '020200', '4202000000', { codes: [] }],
  ['a freeze frame value', '6', '020D00', '420D0036', { value: 54 }],
  ['a CAN VIN', '6', '0902', '014\r0:4902014A544D\r1:42443333563930\r2:35303132333435', VIN],
  [
    'a legacy VIN',
    '3',
    '0902',
    '4902010000004A\r490202544D4244\r49020333335639\r49020430353031\r49020532333435',
    VIN,
  ],
  ['a partial VIN', '3', '0902', '4902010000004A\r490202544D4244', MALFORMED],
  ['no VIN', '3', '0902', 'NO DATA', { error: 'no_data' }],
  ['the code count of two ECUs', '6', '0101', '410182076504\r410101040000', { value: 3 }],
  ['a NUL byte and padding', '6', '0142', '41 42\0 31 38 00 00', { value: 12.6 }],
  ['a stale response', '6', '010F', '41057B\r410F1E', { value: -10 }],
  ['invalid hex before a rejection', '5', '0105', '41 05 7G\r7F 01 12', MALFORMED],
  ['a failed search', null, '0100', 'UNABLE TO CONNECT', { error: 'unable_to_connect' }],
  ['a failed bus start', '5', '0100', 'BUS INIT: ERROR', { error: 'unable_to_connect' }],
  ['a bus error after data', '6', '03', '43010133\rBUFFER FULL', { error: 'bus_error' }],
  ['an unknown command', '6', '07', '?', { error: 'rejected' }],
];

describe.each([Infinity, 20, 1])('in fragments of %d bytes', fragmentSize => {
  it.each(CASES)('decodes %s', async (_name, protocol, command, text, expectedResult) => {
    const client = new Elm327Client(new SimulatedStream(() => `${text}\r\r>`, fragmentSize));

    const response = await client.sendCommand(command);

    expect(parseObdResponse({ command, protocol, response })).toEqual(expectedResult);
  });
});

it('never throws, and never returns an ill-formed code', () => {
  const hexByte = fc.nat(255).map(byte => byte.toString(16).padStart(2, '0'));
  const prefix = fc.constantFrom(
    '43',
    '4301',
    '47',
    '4A',
    '420200',
    '4902',
    '4101',
    '7F',
    '0',
    '0:43',
    '1:',
  );
  const hexLine = fc.tuple(prefix, fc.array(hexByte)).map(parts => parts.flat().join(' '));
  const line = fc.oneof(
    hexLine,
    hexLine,
    hexLine,
    fc.constant('NO DATA'),
    fc.string({ unit: 'binary' }),
  );
  const exchanges = fc.record({
    command: fc.constantFrom('03', '07', '0A', '020200', '0902', '0101', '', 'ATZ'),
    protocol: fc.constantFrom('3', 'A6', '', null),
    response: fc.array(line, { maxLength: 3 }).map(lines => lines.join('\r')),
  });

  const codes = fc
    .sample(exchanges, { seed: 8, numRuns: 20_000 })
    .flatMap(exchange => parseObdResponse(exchange).codes ?? []);

  expect(codes.length).toBeGreaterThan(100);
  expect(codes.filter(code => !/^[PCBU][0-3][0-9A-F]{3}$/.test(code))).toEqual([]);
});
