import { radius, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';

export const useInputStyles = createStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalidBox: { borderColor: tones.danger.text, boxShadow: `inset 0 0 0 1px ${tones.danger.text}` },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  accessoryButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
