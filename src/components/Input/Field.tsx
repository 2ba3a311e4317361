import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../utils/hooks/useAnnouncement';
import {AppText} from '../Text/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Classes for the 48-point box of a text or picker field. */
export function getFieldBoxClasses(
  error: string | undefined,
  isFocused: boolean,
): string {
  const borderClass = isFocused ? 'border-violet' : 'border-outline';
  return `min-h-12 flex-row items-center gap-2 rounded-2xl border bg-surface px-3.5 ${error ? 'border-danger' : borderClass}`;
}

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  useAnnouncement(message);
  return (
    !!message && (
      <AppText role="alert" variant="small" tone="danger">
        {message}
      </AppText>
    )
  );
}

/** Puts a label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
  ref,
}: FieldProps & {children: ReactNode; ref?: Ref<View>}): ReactElement {
  return (
    <View ref={ref} className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="small" tone="soft">
          {hint}
        </AppText>
      )}
    </View>
  );
}
