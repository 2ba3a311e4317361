import Call from 'iconsax-react-nativejs/dist/esm/Call';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Block} from '../../../../../domain/api/ownerCalendar';
import {Notice} from '../../../../components/Notice/Notice';
import {CallList} from '../../../../components/Owner/CallList';
import {Sheet} from '../../../../components/Sheet/Sheet';

/** The counter customers whose bookings a closure cancelled. */
export function CancelledCustomers({blocks}: {blocks: Block[]}): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    blocks.length > 0 && (
      <View className="px-gutter">
        <Notice
          tone="warning"
          icon={Call}
          message={t('calendar.callList.count', {count: blocks.length})}
          action={{
            label: t('calendar.callList.open'),
            onPress: () => setIsOpen(true),
          }}
        />
        <Sheet
          isOpen={isOpen}
          title={t('calendar.callList.title')}
          onClose={() => setIsOpen(false)}>
          <CallList blocks={blocks} />
        </Sheet>
      </View>
    )
  );
}
