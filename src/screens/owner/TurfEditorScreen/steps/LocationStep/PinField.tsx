import Location from 'iconsax-react-nativejs/dist/esm/Location';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Coordinates} from '../../../../../../domain/rules/geo';
import {Icon} from '../../../../../components/Icon/Icon';
import {Field} from '../../../../../components/Input/Field';
import {Notice} from '../../../../../components/Notice/Notice';
import {AppText} from '../../../../../components/Text/AppText';
import {useTheme} from '../../../../../utils/hooks/Theme/useTheme';
import {useAdapters} from '../../../../../utils/hooks/useAdapters';

interface PinFieldProps {
  position: Coordinates | null;
  error: string | undefined;
  onChange(position: Coordinates): void;
}

export function PinField({
  position,
  error,
  onChange,
}: PinFieldProps): ReactElement {
  const {t} = useTranslation();
  const {maps} = useAdapters();
  const {isDark} = useTheme();

  if (!position) {
    return (
      <Field label={t('editor.location.pin')} error={error}>
        <View
          className={`items-center gap-2 rounded-2xl border border-dashed px-6 py-5 ${error ? 'border-danger' : 'border-outline'}`}>
          <Icon glyph={Location} color="soft" />
          <AppText variant="small" tone="soft" className="text-center">
            {t('editor.location.pinPending')}
          </AppText>
        </View>
      </Field>
    );
  }
  if (!maps) {
    return (
      <Notice
        tone="success"
        icon={LocationTick}
        title={t('editor.location.pinPlaced')}
        message={t('editor.location.noMap')}
      />
    );
  }
  return (
    <Field label={t('editor.location.dragPin')} error={error}>
      <View className="h-64 overflow-hidden rounded-2xl border border-line">
        <maps.DraggablePinMap
          position={position}
          isDark={isDark}
          accessibilityLabel={t('editor.location.pin')}
          onPositionChange={onChange}
        />
      </View>
    </Field>
  );
}
