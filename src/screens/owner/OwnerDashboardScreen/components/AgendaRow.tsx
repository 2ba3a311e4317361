import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatIst} from '../../../../../domain/rules/format';
import {
  getDurationMinutes,
  type Interval,
} from '../../../../../domain/rules/time';
import {TINTS} from '../../../../components/Badge/tints';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';
import {formatDuration} from '../../../../utils/helpers/formatDuration';

export interface AgendaItem extends Interval {
  id: string;
  name: string;
  pitchName: string | null;
  status: string;
  statusTone: 'violet' | 'success' | 'warning';
  onPress(): void;
}

interface AgendaRowProps {
  item: AgendaItem;
  now: number;
}

export function AgendaRow({item, now}: AgendaRowProps): ReactElement {
  const {t} = useTranslation();
  const hasEnded = item.end <= now;
  const isPlaying = item.start <= now && !hasEnded;
  const {background, textTone} = isPlaying
    ? TINTS.lime
    : TINTS[hasEnded ? 'neutral' : item.statusTone];
  const timeProps = {tone: textTone, maxFontSizeMultiplier: COMPACT_FONT_SCALE};
  return (
    <Pressable
      role="button"
      onPress={item.onPress}
      className="flex-row items-center gap-3 py-1.5 active:opacity-70">
      <View className={`w-14 items-center rounded-2xl py-1.5 ${background}`}>
        <AppText variant="label" {...timeProps}>
          {formatIst(item.start, 'h:mm')}
        </AppText>
        <AppText variant="small" {...timeProps}>
          {isPlaying
            ? t('calendar.dashboard.playing')
            : formatIst(item.start, 'a')}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText
          variant="label"
          tone={hasEnded ? 'soft' : 'ink'}
          numberOfLines={1}>
          {item.name}
        </AppText>
        <View className="flex-row gap-2">
          <AppText
            variant="small"
            tone="soft"
            numberOfLines={1}
            className="flex-1">
            {`${item.pitchName} · ${formatDuration(getDurationMinutes(item))}`}
          </AppText>
          <AppText variant="small" tone={item.statusTone}>
            {item.status}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
