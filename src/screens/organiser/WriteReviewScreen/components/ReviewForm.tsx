import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {
  reviewContentSchema,
  type ReviewContent,
} from '../../../../../domain/api/reviews';
import {Button} from '../../../../components/Button/Button';
import {IconButton} from '../../../../components/Button/IconButton';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {OfflineHint} from '../../../../components/Notice/OfflineHint';
import {Screen} from '../../../../components/Screen/Screen';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {UnsavedChangesGuard} from '../../../../components/Sheet/UnsavedChangesGuard';
import {showToast} from '../../../../utils/helpers/toast';
import {
  useDeleteReview,
  useSaveReview,
} from '../../../../utils/hooks/Review/useReviewMutations';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {GameSummary} from '../../../../components/Booking/GameSummary';
import {ReviewFields} from './ReviewFields';
import {TermsLine} from './TermsLine';

export function ReviewForm({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveMutation = useSaveReview(booking);
  const deleteMutation = useDeleteReview(booking);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const {review} = booking;
  const {control, handleSubmit, formState} = useForm<ReviewContent>({
    resolver: zodResolver(reviewContentSchema),
    mode: 'onChange',
    values: {stars: review?.stars ?? 0, text: review?.text ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
  const hasEdits = Object.keys(formState.dirtyFields).length > 0;
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  // Leaves after the render that turns the discard guard off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const saveReview = handleSubmit(
    content =>
      saveMutation.mutate(content, {
        onSuccess: () => showToast('success', t('organiser.review.saved')),
      }),
    // With the keyboard open, the stars and their error can be out of view.
    errors => errors.stars && scrollRef.current?.scrollTo({y: 0}),
  );

  function deleteReview(): void {
    if (review) {
      deleteMutation.mutate(review.id, {
        onSuccess: () =>
          showToast('success', t('organiser.review.delete.done')),
      });
    }
  }

  return (
    <Screen
      title={t(
        review ? 'organiser.review.editTitle' : 'organiser.review.title',
      )}
      scrollRef={scrollRef}
      headerRight={
        review && (
          <IconButton
            icon={Trash}
            iconColor="danger"
            label={t('organiser.review.delete.action')}
            isDisabled={!isOnline}
            onPress={() => setIsDeleteRequested(true)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Button
            label={t(
              review ? 'organiser.review.save' : 'organiser.review.post',
            )}
            isLoading={saveMutation.isPending}
            isDisabled={!isOnline}
            onPress={saveReview}
          />
          <OfflineHint message={t('organiser.review.offline')} />
        </>
      }>
      <GameSummary booking={booking} />
      <ReviewFields control={control} />
      <TermsLine />
      <UnsavedChangesGuard isDirty={hasEdits && !isFinished} />
      <ConfirmSheet
        isDestructive
        isOpen={isDeleteRequested && review !== null}
        onClose={() => setIsDeleteRequested(false)}
        onConfirm={deleteReview}
        title={t('organiser.review.delete.title')}
        message={t('organiser.review.delete.message')}
        confirmLabel={t('organiser.review.delete.action')}
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error}
      />
    </Screen>
  );
}
