import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FieldErrors} from '../../../../../domain/api/errors';
import {ListRow} from '../../../../components/List/ListRow';
import {AppText} from '../../../../components/Text/AppText';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';
import {listErrorMessages, STEP_FIELDS} from '../utils/steps';

interface ErrorSummaryProps {
  errors: FieldErrors;
  onStepPress(step: EditorStep): void;
}

export function ErrorSummary({
  errors,
  onStepPress,
}: ErrorSummaryProps): ReactNode {
  const {t} = useTranslation();
  const rows = EDITOR_STEPS.flatMap(step =>
    listErrorMessages(errors, STEP_FIELDS[step]).map(message => ({
      step,
      message,
    })),
  );
  return (
    rows.length > 0 && (
      <View
        role="alert"
        aria-live="polite"
        className="rounded-card bg-danger-tint px-4 pb-2 pt-4">
        <AppText variant="subheading">
          {t('editor.errorCount', {count: rows.length})}
        </AppText>
        {rows.map(({step, message}) => (
          <ListRow
            key={`${step}:${message}`}
            tone="danger"
            title={message}
            description={t(`editor.${step}.title`)}
            onPress={() => onStepPress(step)}
          />
        ))}
      </View>
    )
  );
}
