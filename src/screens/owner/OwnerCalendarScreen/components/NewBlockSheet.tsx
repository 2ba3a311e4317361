import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {formatDayTimeRange} from '../../../../../domain/rules/format';
import {isOverlapping} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {SwitchRow} from '../../../../components/Control/SwitchRow';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';
import {ReasonField} from '../../../../components/Owner/ReasonField';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {toBlockTarget} from '../../../../utils/helpers/blocks';
import {showToast} from '../../../../utils/helpers/toast';
import {useCreateBlock} from '../../../../utils/hooks/Owner/useBlocks';
import {isOutcomeUnknown} from '../../../../utils/hooks/Owner/useCalendarMutation';
import {useReasonForm} from '../../../../utils/hooks/Owner/useReasonForm';
import type {SelectionSheetProps} from '../types';
import type {CalendarEntry} from '../utils/entries';

export function NewBlockSheet({
  isOpen,
  turf,
  selection,
  pitchName,
  entries,
  onClose,
  onDone,
}: SelectionSheetProps & {entries: CalendarEntry[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isAllPitches, setIsAllPitches] = useState(false);
  const form = useReasonForm();
  const createMutation = useCreateBlock(turf.id);
  // One id per target, so that a retry after a lost response returns the same block.
  const target = useMemo(
    () => ({
      ...toBlockTarget(selection),
      id: createUuid(),
      pitchId: isAllPitches ? undefined : selection.pitchId,
    }),
    [selection, isAllPitches],
  );
  // While the outcome is unknown, `entries` may already include this block.
  const needsClosure =
    isAllPitches &&
    !isOutcomeUnknown(createMutation, target.id) &&
    entries.some(entry => isOverlapping(entry, selection));

  const saveBlock = form.handleSubmit(({reason}) =>
    createMutation.mutate(
      {
        params: {id: turf.id},
        body: {...target, reason},
      },
      {
        onSuccess: () => {
          onDone();
          showToast('success', t('calendar.block.saved'));
        },
      },
    ),
  );
  const openClosure = (): void => {
    onDone();
    navigation.navigate('Closure', {
      turfId: turf.id,
      start: target.start,
      end: target.end,
    });
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('calendar.block.title')}
      footer={
        needsClosure ? (
          <>
            <Notice
              tone="warning"
              message={t('calendar.block.otherPitchTaken')}
            />
            <Button
              label={t('calendar.block.openClosure')}
              onPress={openClosure}
            />
          </>
        ) : (
          <>
            <ErrorNotice error={createMutation.error} />
            <Button
              label={t('calendar.block.save')}
              isLoading={createMutation.isPending}
              onPress={saveBlock}
            />
          </>
        )
      }>
      <AppText tone="soft" className="-mt-2">
        {`${formatDayTimeRange(selection)} · ${isAllPitches ? t('calendar.allPitches') : pitchName}`}
      </AppText>
      <ReasonField
        control={form.control}
        hint={t('calendar.block.reasonHint')}
      />
      {turf.pitches.length > 1 && (
        <SwitchRow
          title={t('calendar.block.allPitches')}
          isOn={isAllPitches}
          onChange={setIsAllPitches}
        />
      )}
    </Sheet>
  );
}
