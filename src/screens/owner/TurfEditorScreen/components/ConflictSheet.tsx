import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button/Button';
import {Notice} from '../../../../components/Notice/Notice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import type {TurfEditor} from '../hooks/useTurfEditor';
import {listStepsOfFields} from '../utils/steps';

/** Asks which version to keep of the fields that another device also changed. */
export function ConflictSheet({
  editor: {form, saver},
}: {
  editor: TurfEditor;
}): ReactElement {
  const {t} = useTranslation();
  const conflict = saver.report?.type === 'conflict' ? saver.report : null;
  const stepTitles = listStepsOfFields(conflict?.fieldNames ?? []).map(step =>
    t(`editor.${step}.title`),
  );
  return (
    <Sheet
      isOpen={conflict !== null}
      title={t('editor.conflict.title')}
      onClose={saver.dismissReport}
      footer={
        conflict && (
          <>
            <Button
              label={t('editor.conflict.keepSaved')}
              onPress={() => {
                saver.dismissReport();
                form.discardFields(conflict.fieldNames);
              }}
            />
            <Button
              label={t('editor.conflict.overwrite')}
              variant="tonal"
              onPress={() => {
                saver.dismissReport();
                void saver.saveTurf(conflict.status, {
                  overwritesConflicts: true,
                });
              }}
            />
          </>
        )
      }>
      <AppText tone="soft">{t('editor.conflict.message')}</AppText>
      <Notice tone="warning" message={stepTitles.join('\n')} />
    </Sheet>
  );
}
