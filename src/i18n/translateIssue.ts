import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { NumberErrorCode } from '../../domain/input/parseNumber';

function translateCustomIssue(t: TFunction, code: NumberErrorCode | 'phone', text = ''): string {
  if (code === 'ambiguous') {
    return t('common.validation.ambiguous', {
      text,
      integerText: text.replace(/\D/g, ''),
      decimalText: text.replace(/[.,]?0+$/, ''),
    });
  }
  return t(`common.validation.${code}`);
}

/** Returns a form field's message for a zod issue that has no message of its own. */
export function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'custom':
      return issue.params?.code
        ? translateCustomIssue(t, issue.params.code, issue.params.text)
        : t('common.validation.invalid');
    case 'too_small':
      if (issue.origin === 'array') {
        return t('common.validation.selectOne');
      }
      if (issue.origin === 'string') {
        return issue.minimum === 1
          ? t('common.validation.required')
          : t('common.validation.tooShort', { minimum: issue.minimum });
      }
      return t(issue.inclusive ? 'common.validation.atLeast' : 'common.validation.moreThan', {
        minimum: issue.minimum,
      });
    case 'too_big':
      return t(
        issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.atMost',
        { maximum: issue.maximum },
      );
    case 'not_multiple_of':
      return t('common.validation.twoDecimals');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    case 'invalid_type':
      return t(
        issue.input === null || issue.input === undefined
          ? 'common.validation.required'
          : 'common.validation.invalid',
      );
    default:
      return t('common.validation.invalid');
  }
}
