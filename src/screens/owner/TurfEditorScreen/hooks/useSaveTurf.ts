import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnerTurf, TurfFields} from '../../../../../domain/api/ownerTurfs';
import type {TurfFieldName} from '../../../../models/turfEditor';
import {showErrorToast} from '../../../../utils/helpers/errors';
import {showToast} from '../../../../utils/helpers/toast';
import {
  useCreateTurf,
  useUpdateTurf,
  type UpdatedTurf,
} from '../../../../utils/hooks/Owner/useTurfMutations';
import type {ParsedTurfForm} from '../../../../utils/validation/turfForm';
import {listConflicts, listUnsavedFields, pickFields} from '../utils/merge';
import {toTurfValues} from '../utils/turfValues';
import type {TurfForm, TurfStatus} from './useTurfForm';

/** The result of a save that the owner must acknowledge. */
export type SaveReport =
  | {type: 'published'}
  | {type: 'orphaned'; turf: UpdatedTurf}
  | {type: 'conflict'; fieldNames: TurfFieldName[]; status: TurfStatus};

export interface TurfSaver {
  /** The status being saved, or null when no save is in progress. */
  pendingStatus: TurfStatus | null;
  report: SaveReport | null;
  saveTurf(
    status: TurfStatus,
    options?: {overwritesConflicts: boolean},
  ): Promise<'saved' | 'invalid' | 'failed'>;
  /** Reports `updatedTurf`: its orphaned bookings, or else `message`. */
  reportUpdate(updatedTurf: UpdatedTurf, message: string): void;
  dismissReport(): void;
}

class ConflictError extends Error {
  readonly fieldNames: TurfFieldName[];

  constructor(fieldNames: TurfFieldName[]) {
    super(`Fields changed on the server: ${fieldNames.join(', ')}`);
    this.fieldNames = fieldNames;
  }
}

export function useSaveTurf(
  turfId: string,
  turf: OwnerTurf | undefined,
  form: TurfForm,
): TurfSaver {
  const {t} = useTranslation();
  const {mutateAsync: createTurf} = useCreateTurf(turfId);
  const {mutateAsync: updateTurf} = useUpdateTurf(turfId);
  const [pendingStatus, setPendingStatus] = useState<TurfStatus | null>(null);
  const [report, setReport] = useState<SaveReport | null>(null);

  function buildPatch(
    fields: ParsedTurfForm,
    current: OwnerTurf,
    overwritesConflicts: boolean,
  ): Partial<TurfFields> {
    const edit = {baseValues: form.baseValues, values: toTurfValues(fields)};
    const savedValues = toTurfValues(current);
    const conflicts = listConflicts(edit, savedValues);
    if (conflicts.length > 0 && !overwritesConflicts) {
      throw new ConflictError(conflicts);
    }
    const patch = pickFields(fields, listUnsavedFields(edit, savedValues));
    return fields.status === turf?.status
      ? patch
      : {...patch, status: fields.status};
  }

  function reportUpdate(updatedTurf: UpdatedTurf, message: string): void {
    if (
      updatedTurf.orphanedBookings.length +
        updatedTurf.orphanedCounterBookings.length >
      0
    ) {
      setReport({type: 'orphaned', turf: updatedTurf});
    } else if (
      updatedTurf.status === 'published' &&
      turf?.status !== 'published'
    ) {
      setReport({type: 'published'});
    } else {
      showToast('success', message);
    }
  }

  return {
    pendingStatus,
    report,
    reportUpdate,
    dismissReport: () => setReport(null),
    async saveTurf(
      status,
      {overwritesConflicts} = {overwritesConflicts: false},
    ) {
      const submittedValues = form.values;
      const fields = await form.parseValues(status);
      if (!fields) {
        return 'invalid';
      }
      setPendingStatus(status);
      try {
        const savedTurf = await (turf
          ? updateTurf(current =>
              buildPatch(fields, current, overwritesConflicts),
            )
          : createTurf(fields));
        form.markSaved(submittedValues, savedTurf);
        reportUpdate(
          savedTurf,
          t(
            savedTurf.status === 'draft'
              ? 'editor.draftSaved'
              : 'editor.changesSaved',
          ),
        );
        return 'saved';
      } catch (error) {
        if (error instanceof ConflictError) {
          setReport({type: 'conflict', fieldNames: error.fieldNames, status});
        } else {
          showErrorToast(error);
        }
        return 'failed';
      } finally {
        setPendingStatus(null);
      }
    },
  };
}
