import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {
  formatRupees,
  formatTimeRange,
} from '../../../../../domain/rules/format';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {Button} from '../../../../components/Button/Button';
import {IconButton} from '../../../../components/Button/IconButton';
import {CloseGlyph} from '../../../../components/Icon/glyphs';
import {Deferred} from '../../../../components/State/Deferred';
import {AppText} from '../../../../components/Text/AppText';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {useCounterDraft} from '../hooks/useCounterDraft';
import {isRunOccupied, type CalendarEntry} from '../utils/entries';
import {NewBlockSheet} from './NewBlockSheet';
import {NewCounterBookingSheet} from './NewCounterBookingSheet';

interface CalendarSelectionBarProps {
  turf: OwnerTurf;
  selection: PitchRun;
  entries: CalendarEntry[];
  onClear(): void;
}

export function CalendarSelectionBar({
  turf,
  selection,
  entries,
  onClear,
}: CalendarSelectionBarProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'booking' | 'block' | null>(null);
  const draft = useCounterDraft(turf, selection);
  const pitchName =
    turf.pitches.find(({id}) => id === selection.pitchId)?.name ?? '';
  const isSelectionTaken = isRunOccupied(selection, entries);
  const isDisabled = isSelectionTaken || !isOnline;
  const sheetProps = {
    turf,
    selection,
    pitchName,
    onClose: () => setOpenSheet(null),
    onDone: onClear,
  };

  return (
    <>
      <View className="-mt-2 flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1">
          <AppText variant="label">{formatTimeRange(selection)}</AppText>
          <AppText
            variant="small"
            tone={isSelectionTaken ? 'danger' : 'soft'}
            numberOfLines={1}>
            {isSelectionTaken ? t('errors.codes.slot_taken') : pitchName}
          </AppText>
        </View>
        <AppText variant="subheading" tone="violet">
          {formatRupees(draft.listedPrice)}
        </AppText>
        <IconButton
          icon={CloseGlyph}
          variant="plain"
          label={t('calendar.selection.clear')}
          onPress={onClear}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('calendar.selection.block')}
          variant="tonal"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('block')}
        />
        <Button
          label={t('calendar.selection.book')}
          className="flex-1"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('booking')}
        />
      </View>
      <Deferred>
        <NewCounterBookingSheet
          {...sheetProps}
          isOpen={openSheet === 'booking'}
          draft={draft}
        />
        <NewBlockSheet
          {...sheetProps}
          isOpen={openSheet === 'block'}
          entries={entries}
        />
      </Deferred>
    </>
  );
}
