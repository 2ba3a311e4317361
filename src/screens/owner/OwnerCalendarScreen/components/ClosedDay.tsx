import {useNavigation} from '@react-navigation/native';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatIst} from '../../../../../domain/rules/format';
import {parseDayStart} from '../../../../../domain/rules/time';
import {EmptyState} from '../../../../components/State/EmptyState';

interface ClosedDayProps {
  turfId: string;
  date: string;
}

export function ClosedDay({turfId, date}: ClosedDayProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Moon}
      title={t('calendar.closedDay.title', {
        weekday: formatIst(parseDayStart(date), 'dddd'),
      })}
      message={t('calendar.closedDay.message')}
      action={{
        label: t('calendar.closedDay.action'),
        onPress: () =>
          navigation.navigate('TurfEditor', {turfId, step: 'hours'}),
      }}
    />
  );
}
