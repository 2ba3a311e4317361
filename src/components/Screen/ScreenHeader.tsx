import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../Text/AppText';
import {BackButton} from './BackButton';
import {useIsTabScreen} from './useIsTabScreen';

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** A large title on a tab; a back button and a centred title on any other screen. */
export function ScreenHeader({
  title,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const isTabScreen = useIsTabScreen();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-gutter py-3">
      {!isTabScreen && <BackButton />}
      <AppText
        role="heading"
        variant={isTabScreen ? 'title' : 'subheading'}
        numberOfLines={1}
        className={`flex-1 ${isTabScreen ? '' : 'text-center'}`}>
        {title}
      </AppText>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}
