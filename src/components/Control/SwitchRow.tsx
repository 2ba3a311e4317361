import type {ReactElement} from 'react';
import {Animated, Pressable, View} from 'react-native';
import {HAS_NATIVE_DRIVER} from '../../constants/animation';
import {useTransitionProgress} from '../../utils/hooks/useTransitionProgress';
import {RowContent, type RowContentProps} from '../List/RowContent';

const THUMB_OFFSET = 20;
const ANIMATION = {duration: 160, useNativeDriver: HAS_NATIVE_DRIVER};

interface SwitchRowProps extends Omit<RowContentProps, 'tone'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const progress = useTransitionProgress(isOn, ANIMATION);
  const translateX = Animated.multiply(progress, THUMB_OFFSET);
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`min-h-12 flex-row items-center gap-3 py-2 ${isDisabled ? 'opacity-40' : 'active:opacity-70'}`}>
      <RowContent {...content} />
      <View
        className={`h-8 w-[52px] items-start rounded-full p-1 ${isOn ? 'bg-lime' : 'bg-outline'}`}>
        <Animated.View style={{transform: [{translateX}]}}>
          <View
            className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-lime' : 'bg-white'}`}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
