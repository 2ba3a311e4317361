import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {PitchIllustration} from '../../../../components/State/PitchIllustration';
import {AppText} from '../../../../components/Text/AppText';
import type {StackNavigation} from '../../../../models/navigation';
import {PayoutAccount} from '../../components/PayoutAccount';
import type {TurfEditor} from '../hooks/useTurfEditor';

export function PublishedSheet({
  editor: {turfId, form, saver},
}: {
  editor: TurfEditor;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Sheet
      isOpen={saver.report?.type === 'published'}
      title={t('editor.published.title')}
      onClose={saver.dismissReport}
      footer={
        <Button
          label={t('editor.published.openCalendar')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'OwnerCalendar',
              params: {turfId},
            })
          }
        />
      }>
      <View className="items-center">
        <PitchIllustration subject={Flag} isLit scale={0.8} />
      </View>
      <AppText tone="soft">
        {t('editor.published.message', {name: form.values.name})}
      </AppText>
      <PayoutAccount />
    </Sheet>
  );
}
