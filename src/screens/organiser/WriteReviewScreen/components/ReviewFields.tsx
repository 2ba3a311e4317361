import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReviewContent} from '../../../../../domain/api/reviews';
import {LIMITS} from '../../../../../domain/rules/limits';
import {Card} from '../../../../components/Card/Card';
import {FieldError} from '../../../../components/Input/Field';
import {FormTextField} from '../../../../components/Input/FormTextField';
import {StarsInput} from '../../../../components/Rating/Stars';
import {AppText} from '../../../../components/Text/AppText';

export function ReviewFields({
  control,
}: {
  control: Control<ReviewContent>;
}): ReactElement {
  const {t} = useTranslation();
  const {field: stars, fieldState} = useController({control, name: 'stars'});
  const text = useWatch({control, name: 'text'}) ?? '';
  // The limit counts code points, as the server does.
  const length = [...text.trim()].length;
  const ratingLabels = t('organiser.review.ratingLabels', {
    returnObjects: true,
  });

  return (
    <>
      <Card className="items-center gap-2">
        <AppText variant="heading" aria-live="polite">
          {ratingLabels[stars.value - 1] ?? t('organiser.review.prompt')}
        </AppText>
        <StarsInput value={stars.value} onChange={stars.onChange} />
        <FieldError message={fieldState.error?.message} />
      </Card>
      <View className="gap-1">
        <FormTextField
          multiline
          control={control}
          name="text"
          label={t('organiser.review.text')}
          placeholder={t('organiser.review.placeholder')}
        />
        <AppText
          variant="small"
          tone={length > LIMITS.maxReviewLength ? 'danger' : 'soft'}
          className="text-right">
          {t('organiser.review.counter', {length, max: LIMITS.maxReviewLength})}
        </AppText>
      </View>
    </>
  );
}
