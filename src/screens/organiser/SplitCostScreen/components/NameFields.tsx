import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import UserMinus from 'iconsax-react-nativejs/dist/esm/UserMinus';
import {useState, type ReactElement} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../../domain/rules/limits';
import {
  countDroppedPayments,
  ORGANISER_SHARE_INDEX,
  type Share,
} from '../../../../../domain/rules/split';
import {Button} from '../../../../components/Button/Button';
import {IconButton} from '../../../../components/Button/IconButton';
import {Card} from '../../../../components/Card/Card';
import {FormTextField} from '../../../../components/Input/FormTextField';
import {Notice} from '../../../../components/Notice/Notice';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {useMe} from '../../../../utils/hooks/Account/useMe';
import type {SplitFormValues} from '../../../../utils/validation/splitForm';

interface NameFieldsProps {
  form: UseFormReturn<SplitFormValues>;
  /** The shares of the split being edited. */
  savedShares: Share[];
}

export function NameFields({form, savedShares}: NameFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {data: user} = useMe();
  const {control} = form;
  const [playerCount, allNames] = useWatch({
    control,
    name: ['playerCount', 'names'],
  });
  const [isExpanded, setIsExpanded] = useState(false);
  const names = allNames.slice(0, playerCount);
  const hasSavedNames = form.formState.defaultValues?.names
    ?.slice(ORGANISER_SHARE_INDEX + 1)
    .some(Boolean);
  const droppedPaymentCount = countDroppedPayments(savedShares, names);

  /** A friend who has paid stays, because the name that moves up would inherit the payment. */
  function canRemovePlayer(name: string, index: number): boolean {
    return (
      name !== '' &&
      index !== ORGANISER_SHARE_INDEX &&
      playerCount > LIMITS.minSplitPlayers &&
      !savedShares.some(share => share.paid && share.name === name)
    );
  }

  function removePlayer(removedIndex: number): void {
    const otherNames = allNames.filter(
      (_name, index) => index !== removedIndex,
    );
    form.setValue('names', [...otherNames, ''], {shouldDirty: true});
    form.setValue('playerCount', playerCount - 1, {shouldDirty: true});
  }

  function renderField(name: string, index: number): ReactElement {
    const isOrganiser = index === ORGANISER_SHARE_INDEX;
    const isLast = index === playerCount - 1;
    return (
      <FormTextField
        key={index}
        control={control}
        name={`names.${index}`}
        label={
          isOrganiser
            ? t('organiser.split.form.you')
            : t('organiser.split.form.player', {position: index + 1})
        }
        placeholder={isOrganiser ? user?.name : undefined}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.maxNameLength}
        enterKeyHint={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => !isLast && form.setFocus(`names.${index + 1}`)}
        trailing={
          canRemovePlayer(name, index) && (
            <View className="-mr-3">
              <IconButton
                icon={UserMinus}
                variant="plain"
                iconColor="soft"
                label={t('organiser.split.form.remove', {name})}
                onPress={() => removePlayer(index)}
              />
            </View>
          )
        }
      />
    );
  }

  return (
    <>
      {droppedPaymentCount > 0 && (
        <Notice
          tone="warning"
          message={t('organiser.split.form.droppedPayments', {
            count: droppedPaymentCount,
          })}
        />
      )}
      {isExpanded || hasSavedNames ? (
        <Card className="gap-3">
          <SectionTitle title={t('organiser.split.form.names')} />
          {names.map(renderField)}
        </Card>
      ) : (
        <Button
          variant="outlined"
          icon={Profile2User}
          label={t('organiser.split.form.addNames')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
