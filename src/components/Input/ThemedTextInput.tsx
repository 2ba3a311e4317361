import {createContext, useContext, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import {MAX_FONT_SCALE} from '../Text/AppText';

/** False while the window around an input cannot open the keyboard yet. */
export const CanAutoFocusContext = createContext(true);

export interface ThemedTextInputProps extends Omit<
  TextInputProps,
  'className' | 'style'
> {
  ref?: Ref<TextInput>;
}

/** The borderless input inside `TextField` and `SearchField`. */
export function ThemedTextInput(props: ThemedTextInputProps): ReactElement {
  const {colors} = useTheme();
  const autoFocus = useContext(CanAutoFocusContext) && !!props.autoFocus;
  return (
    <TextInput
      // `autoFocus` applies on mount only.
      key={String(autoFocus)}
      placeholderTextColor={colors.soft}
      cursorColor={colors.violet}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-w-0 flex-1 self-stretch px-0 font-regular text-[16px] text-ink ${props.multiline ? 'min-h-28 py-3' : 'min-h-11 py-0'}`}
      style={styles.input}
      {...props}
      autoFocus={autoFocus}
    />
  );
}

// Android's font padding moves Poppins off the centre of the field.
const styles = StyleSheet.create({input: {includeFontPadding: false}});
