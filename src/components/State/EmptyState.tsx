import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../utils/hooks/useAnnouncement';
import {Button, type ButtonProps} from '../Button/Button';
import type {Glyph} from '../Icon/Icon';
import {useIsShortWindow} from '../Screen/useIsShortWindow';
import {AppText} from '../Text/AppText';
import {PitchIllustration} from './PitchIllustration';

interface EmptyStateProps {
  /** The subject of the drawing. */
  icon: Glyph;
  title: string;
  message?: string;
  action?: ButtonProps;
  isError?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  isError = false,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  useAnnouncement(isError ? title : undefined);
  return (
    <View
      className={`items-center ${isShortWindow ? 'gap-2 py-1' : 'gap-4 py-8'}`}>
      <PitchIllustration
        subject={icon}
        isLit={!isError}
        scale={isShortWindow ? 0.6 : 1}
      />
      <View
        role={isError ? 'alert' : undefined}
        className="w-full max-w-[300px] gap-1">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        {!!message && (
          <AppText tone="soft" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && <Button className="min-w-40 max-w-full" {...action} />}
    </View>
  );
}
