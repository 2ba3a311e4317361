import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatTimeRange} from '../../../../../domain/rules/format';
import type {Interval} from '../../../../../domain/rules/time';
import {Badge} from '../../../../components/Badge/Badge';
import {AppText, type TextTone} from '../../../../components/Text/AppText';

export interface AgendaItem extends Interval {
  id: string;
  name: string;
  pitchName: string | null;
  status: string;
  statusTone: TextTone;
  onPress(): void;
}

interface AgendaRowProps {
  item: AgendaItem;
  now: number;
}

export function AgendaRow({item, now}: AgendaRowProps): ReactElement {
  const {t} = useTranslation();
  const hasEnded = item.end <= now;
  return (
    <Pressable
      role="button"
      onPress={item.onPress}
      className="border-t border-line py-2.5 active:opacity-70">
      <View className="flex-row items-center gap-2">
        <AppText
          variant="label"
          tone={hasEnded ? 'soft' : 'ink'}
          numberOfLines={1}
          className="shrink">
          {item.name}
        </AppText>
        {item.start <= now && !hasEnded && (
          <Badge label={t('calendar.dashboard.playing')} tone="lime" />
        )}
        <AppText
          variant="small"
          tone={item.statusTone}
          className="ml-auto shrink-0">
          {item.status}
        </AppText>
      </View>
      <AppText
        variant="small"
        tone="soft"
        numberOfLines={
          1
        }>{`${formatTimeRange(item)} · ${item.pitchName}`}</AppText>
    </Pressable>
  );
}
