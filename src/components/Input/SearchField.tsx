import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../domain/rules/limits';
import {IconButton} from '../Button/IconButton';
import {CloseGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';
import {ThemedTextInput} from './ThemedTextInput';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-full border bg-surface pl-4 pr-0.5 ${isFocused ? 'border-violet' : 'border-outline'}`}>
      <Icon glyph={SearchNormal1} size={20} color="soft" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.maxSearchTextLength}
      />
      {value !== '' && (
        <IconButton
          icon={CloseGlyph}
          variant="plain"
          iconColor="soft"
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
