import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {SHADOWS} from '../../constants/theme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?(): void;
  /** Turn it off to set the padding in `className`. */
  isPadded?: boolean;
  /** Layout classes only, such as `gap-3`. */
  className?: string;
}

export function Card({
  children,
  onPress,
  isPadded = true,
  className = '',
}: CardProps): ReactElement {
  const classes = `rounded-card border border-line bg-surface ${isPadded ? 'p-4' : ''} ${className}`;
  if (!onPress) {
    return (
      <View style={SHADOWS.card} className={classes}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={SHADOWS.card}
      className={`active:opacity-80 ${classes}`}>
      {children}
    </Pressable>
  );
}
