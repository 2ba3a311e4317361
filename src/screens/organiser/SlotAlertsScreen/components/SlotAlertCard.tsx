import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {SlotAlert} from '../../../../../domain/api/slotAlerts';
import {formatDayTimeRange} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {IconButton} from '../../../../components/Button/IconButton';
import {Card} from '../../../../components/Card/Card';
import {Icon} from '../../../../components/Icon/Icon';
import {getSportGlyph} from '../../../../components/Icon/sportGlyphs';
import {AppText} from '../../../../components/Text/AppText';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';
import {GameTime} from '../../components/GameTime';

interface SlotAlertCardProps {
  alert: SlotAlert;
  isDeleteDisabled: boolean;
  onDelete(): void;
}

export function SlotAlertCard({
  alert,
  isDeleteDisabled,
  onDelete,
}: SlotAlertCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getSportLabel = useSportLabel();
  const {turfId, turfName, sport, start, end} = alert;
  const time = formatDayTimeRange(parseInterval(alert));
  return (
    <Card isPadded={false} className="flex-row items-center pr-2">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('TurfDetail', {turfId, sport, start, end})
        }
        className="flex-1 flex-row items-center gap-3 py-4 pl-4 active:opacity-70">
        <View className="h-12 w-12 items-center justify-center rounded-2xl bg-lime-tint">
          <Icon glyph={getSportGlyph(sport)} />
        </View>
        <View className="flex-1">
          <AppText variant="cardTitle" numberOfLines={1}>
            {turfName}
          </AppText>
          <GameTime range={alert} />
          <AppText variant="small" tone="soft">
            {getSportLabel(sport)}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={Trash}
        variant="plain"
        iconColor="danger"
        label={t('organiser.alerts.delete', {name: turfName, time})}
        isDisabled={isDeleteDisabled}
        onPress={onDelete}
      />
    </Card>
  );
}
