import { CommandError } from '../../domain/commands/CommandError';
import { buildCrashReport } from './buildCrashReport';

it('omits the message, also when it spans lines', () => {
  const report = buildCrashReport(new TypeError('Invalid name Aline\n  at Aline 10:30:00'));

  expect(JSON.stringify(report)).not.toContain('Aline');
});

it('keeps the error code and the stack frames', () => {
  expect(buildCrashReport(new CommandError('invalid_input'))).toEqual({
    errorName: 'CommandError invalid_input',
    stackFrames: expect.arrayContaining([expect.stringContaining('buildCrashReport.test.ts')]),
  });
});
