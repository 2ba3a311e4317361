import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useAnnouncement} from '../../utils/hooks/useAnnouncement';
import {TINTS, type Tint} from '../Badge/tints';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tint;
  icon?: Glyph;
  action?: {label: string; onPress(): void};
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = InfoCircle,
  action,
}: NoticeProps): ReactElement {
  const {background, textTone} = TINTS[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-2xl px-4 ${background}`}>
      <Icon glyph={icon} size={20} color={textTone} />
      <View className="flex-1 py-3">
        {!!title && (
          <AppText variant="label" tone={textTone}>
            {title}
          </AppText>
        )}
        <AppText variant="small" tone={textTone}>
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70">
          <AppText variant="label" tone={textTone} className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
