import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatRupees} from '../../../../../../domain/rules/format';
import type {PriceBand} from '../../../../../../domain/rules/schedule';
import {Icon} from '../../../../../components/Icon/Icon';
import {FieldError} from '../../../../../components/Input/Field';
import {ListRow} from '../../../../../components/List/ListRow';
import {AppText} from '../../../../../components/Text/AppText';
import {joinDetails} from '../../../../../utils/helpers/joinText';
import {formatBandClocks, formatWeekdays} from './bands';

interface BandRowProps {
  band: PriceBand;
  pitchName: string | undefined;
  error: string | undefined;
  onPress(): void;
}

export function BandRow({
  band,
  pitchName,
  error,
  onPress,
}: BandRowProps): ReactElement {
  return (
    <>
      <View className="rounded-2xl bg-ground px-3">
        <ListRow
          title={formatWeekdays(band.weekdays)}
          description={joinDetails([formatBandClocks(band), pitchName])}
          trailing={
            <View className="flex-row items-center gap-1.5">
              <AppText variant="label" tone="violet">
                {formatRupees(band.pricePerHour)}
              </AppText>
              <Icon glyph={Edit2} size={16} color="soft" />
            </View>
          }
          onPress={onPress}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}
