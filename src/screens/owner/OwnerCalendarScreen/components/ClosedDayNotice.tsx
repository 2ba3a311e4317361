import {useNavigation} from '@react-navigation/native';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatIst} from '../../../../../domain/rules/format';
import {parseDayStart} from '../../../../../domain/rules/time';
import {Notice} from '../../../../components/Notice/Notice';

interface ClosedDayNoticeProps {
  turfId: string;
  date: string;
}

export function ClosedDayNotice({
  turfId,
  date,
}: ClosedDayNoticeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="px-gutter">
      <Notice
        icon={Moon}
        message={t('calendar.closedDay.message', {
          weekday: formatIst(parseDayStart(date), 'dddd'),
        })}
        action={{
          label: t('calendar.closedDay.action'),
          onPress: () =>
            navigation.navigate('TurfEditor', {turfId, step: 'hours'}),
        }}
      />
    </View>
  );
}
