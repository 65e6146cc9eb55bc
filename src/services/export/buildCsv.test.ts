import Papa from 'papaparse';
import { buildCsv } from './buildCsv';

const readFirstCell = value => Papa.parse(buildCsv([[value]]), { delimiter: ',' }).data[0][0];

it.each(['=1+1', '+250788', '-2', '@SUM(A1)', ' =1', '=1\n+1', '00123', '12E4'])(
  'keeps %j as text',
  text => {
    expect(readFirstCell(text)).toBe(`'${text}`);
  },
);

it('leaves a negative number as a number', () => {
  expect(readFirstCell(-2)).toBe('-2');
});

it('quotes commas and quotation marks', () => {
  expect(readFirstCell('Wiper, 22"')).toBe('Wiper, 22"');
});
