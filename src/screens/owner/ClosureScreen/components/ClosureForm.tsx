import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {formatRupees} from '../../../../../domain/rules/format';
import {Button} from '../../../../components/Button/Button';
import {Chip} from '../../../../components/Chip/Chip';
import {ChipRow} from '../../../../components/Chip/ChipRow';
import {Field} from '../../../../components/Input/Field';
import {Screen} from '../../../../components/Screen/Screen';
import {AppText} from '../../../../components/Text/AppText';
import type {StackParams} from '../../../../models/navigation';
import {getServerNow} from '../../../../store/serverClock';
import {toBlockTarget} from '../../../../utils/helpers/blocks';
import {useClosurePreview} from '../../../../utils/hooks/Owner/useClosure';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import type {Closure} from '../types';
import {getInitialPeriod, listPeriodPresets} from '../utils/periods';
import {ClosureConfirmSheet} from './ClosureConfirmSheet';
import {ImpactPreview} from './ImpactPreview';
import {PeriodFields} from './PeriodFields';

interface ClosureFormProps {
  turf: OwnerTurf;
  params: StackParams['Closure'];
  onCreated(closure: Closure): void;
}

export function ClosureForm({
  turf,
  params,
  onCreated,
}: ClosureFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [openedAt] = useState(getServerNow);
  const presets = listPeriodPresets(turf, params.date, openedAt);
  const [period, setPeriod] = useState(() =>
    getInitialPeriod(params, presets, openedAt),
  );
  const allPitches: {id?: string; name: string} = {
    name: t('calendar.allPitches'),
  };
  const [pitch, setPitch] = useState(allPitches);
  const [isConfirming, setIsConfirming] = useState(false);
  const target = toBlockTarget({...period, pitchId: pitch.id});
  const previewQuery = useClosurePreview(turf.id, target);
  const impact = previewQuery.data;

  const footer = (
    <>
      {impact && (
        <AppText variant="label" aria-live="polite" className="text-center">
          {t('calendar.closure.summary', {
            count: impact.bookings.length + impact.counterBookings.length,
            amount: formatRupees(impact.refundAmount),
          })}
        </AppText>
      )}
      <Button
        label={t('calendar.closure.continue')}
        isDisabled={!impact || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('calendar.closure.titleFor', {name: turf.name})}
      footer={footer}>
      <PeriodFields presets={presets} period={period} onChange={setPeriod} />
      {turf.pitches.length > 1 && (
        <Field label={t('calendar.closure.pitches')}>
          <ChipRow>
            {[allPitches, ...turf.pitches].map(option => (
              <Chip
                key={option.id ?? 'all'}
                label={option.name}
                isSelected={option.id === pitch.id}
                onPress={() => setPitch(option)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {previewQuery.isEnabled && <ImpactPreview preview={previewQuery} />}
      {impact && (
        <ClosureConfirmSheet
          isOpen={isConfirming}
          turfId={turf.id}
          closure={{target, pitchName: pitch.name, impact}}
          onClose={() => setIsConfirming(false)}
          onCreated={onCreated}
        />
      )}
    </Screen>
  );
}
