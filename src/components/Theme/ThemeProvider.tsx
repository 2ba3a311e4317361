import {colorScheme} from 'nativewind';
import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Platform, StatusBar, useColorScheme, View} from 'react-native';
import {useThemeStore} from '../../store/themeStore';
import {ColorSchemeContext} from '../../utils/hooks/Theme/useTheme';

/** Applies the theme preference and centres the app in a column on wide screens. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const preference = useThemeStore(state => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  // On the web, NativeWind treats `system` as light. On phones, any other value overrides Appearance.
  const nativeWindScheme = Platform.OS === 'web' ? scheme : preference;

  useLayoutEffect(() => colorScheme.set(nativeWindScheme), [nativeWindScheme]);

  return (
    <ColorSchemeContext.Provider value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View
        className={`flex-1 items-center ${scheme === 'dark' ? 'bg-night' : 'bg-line'}`}>
        <View className="w-full max-w-column flex-1 overflow-hidden bg-ground">
          {children}
        </View>
      </View>
    </ColorSchemeContext.Provider>
  );
}
