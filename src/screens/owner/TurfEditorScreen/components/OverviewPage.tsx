import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {SupportButton} from '../../../../components/Button/SupportButton';
import {Notice} from '../../../../components/Notice/Notice';
import {Screen} from '../../../../components/Screen/Screen';
import type {TurfEditor} from '../hooks/useTurfEditor';
import type {TurfStatus} from '../hooks/useTurfForm';
import {DeleteTurfButton} from './DeleteTurfButton';
import {ErrorSummary} from './ErrorSummary';
import {ListingCard} from './ListingCard';
import {StepList} from './StepList';
import {UnpublishButton} from './UnpublishButton';
import {UnsavedNotice} from './UnsavedNotice';

export function OverviewPage({editor}: {editor: TurfEditor}): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const {turf, form, saver} = editor;
  const status = turf?.status ?? 'draft';

  async function saveTurf(nextStatus: TurfStatus): Promise<void> {
    if ((await saver.saveTurf(nextStatus)) === 'invalid') {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  const draftButtons = (
    <View className="flex-row gap-2">
      <Button
        label={t('editor.saveDraft')}
        variant="tonal"
        isLoading={saver.pendingStatus === 'draft'}
        isDisabled={saver.pendingStatus === 'published'}
        onPress={() => saveTurf('draft')}
        className="shrink"
      />
      <Button
        label={t('editor.publish')}
        isLoading={saver.pendingStatus === 'published'}
        isDisabled={saver.pendingStatus === 'draft'}
        onPress={() => saveTurf('published')}
        className="grow"
      />
    </View>
  );
  const saveButton = form.unsavedFields.length > 0 && (
    <Button
      label={t('editor.saveChanges')}
      isLoading={saver.pendingStatus !== null}
      onPress={() => saveTurf(status)}
    />
  );

  return (
    <Screen
      title={t(status === 'draft' ? 'editor.reviewTitle' : 'editor.editTitle')}
      scrollRef={scrollRef}
      footer={status === 'draft' ? draftButtons : saveButton}>
      <ErrorSummary errors={form.errors} onStepPress={editor.steps.openStep} />
      {status === 'suspended' && (
        <>
          <Notice
            tone="danger"
            icon={Forbidden2}
            title={t('editor.suspended.title')}
            message={t('editor.suspended.message')}
          />
          <SupportButton />
        </>
      )}
      <UnsavedNotice
        editor={editor}
        message={t(
          status === 'published'
            ? 'editor.unsaved.published'
            : 'editor.unsaved.draft',
        )}
      />
      <ListingCard
        name={form.values.name}
        coverPhotoUrl={turf?.coverPhotoUrl ?? null}
        status={status}
      />
      <StepList editor={editor} />
      <UnpublishButton editor={editor} />
      {turf?.status === 'draft' && <DeleteTurfButton turf={turf} />}
    </Screen>
  );
}
