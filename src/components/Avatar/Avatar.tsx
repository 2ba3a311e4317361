import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../Text/AppText';

const VARIANTS = {
  author: {
    classes: 'h-10 w-10 bg-violet-tint',
    text: 'cardTitle',
    tone: 'violet',
  },
  profile: {classes: 'h-14 w-14 bg-lime', text: 'title', tone: 'onLime'},
} as const;

interface AvatarProps {
  name: string;
  variant: keyof typeof VARIANTS;
}

export function Avatar({name, variant}: AvatarProps): ReactElement {
  const {classes, text, tone} = VARIANTS[variant];
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${classes}`}>
      <AppText variant={text} tone={tone} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}
