import { typography } from '../../src/constants/theme';

const INPUT_FONT_SIZE = 16;
/** The maxFontSizeMultiplier of the tab bar's labels. */
const MAX_TAB_TEXT_SCALE = 1.1;

function createTypographyRules(ancestorSelector: string, textScale: number): string[] {
  return Object.values(typography).map(
    ({ fontSize, lineHeight }) => `
      ${ancestorSelector} [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * textScale}px !important;
        line-height: ${lineHeight * textScale}px !important;
      }`,
  );
}

/**
 * Imitates the phone's text size setting by overriding the inline styles of AppText.
 * react-native-web drops allowFontScaling and reports a fontScale of 1, so text that opts out of
 * scaling is larger here than on a phone.
 */
export function createTextScaleCss(textScale: number): string {
  return [
    ...createTypographyRules('body', textScale),
    ...createTypographyRules('[role=tab]', Math.min(textScale, MAX_TAB_TEXT_SCALE)),
    `input, textarea { font-size: ${INPUT_FONT_SIZE * textScale}px !important; }`,
  ].join('\n');
}
