import type { TextStyle } from 'react-native';
import { fonts, radii, useColors } from '../config';

export function useInputStyle(invalid: boolean): TextStyle {
  const colors = useColors();
  return {
    minHeight: 48,
    padding: 12,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: invalid ? colors.danger : colors.field,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
  };
}
