import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {SECOND_MS} from '../domain/rules/time';
import {CloseGlyph} from '../src/components/Icon/glyphs';
import {Icon} from '../src/components/Icon/Icon';
import {AppText} from '../src/components/Text/AppText';
import {httpClient} from '../src/services/api/httpClient';
import {queryClient} from '../src/services/cache/queryClient';
import {useIsOnline} from '../src/utils/hooks/useIsOnline';
import {TEST_LOGINS} from './testLogins';

const CODE_PATTERN = /^\d{6}/;

interface Sms {
  to: string;
  text: string;
}

async function fetchLatestCodeSms(): Promise<Sms | null> {
  const {data} = await httpClient.get<{items: Sms[]}>('/dev/sms');
  return data.items.find(({text}) => CODE_PATTERN.test(text)) ?? null;
}

function InboxRow({
  phone,
  value,
}: {
  phone: string;
  value?: string;
}): ReactElement {
  return (
    <View className="flex-row justify-between gap-3">
      <AppText selectable variant="small" tone="white">
        {phone.replace('+91', '')}
      </AppText>
      <AppText selectable variant="small" tone="lime">
        {value}
      </AppText>
    </View>
  );
}

/** Shows the test logins and the latest one-time code in a corner of the sign-in screen. */
export function SmsInbox(): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  const isVisible = useIsOnline() && !isDismissed;
  const {data: sms} = useQuery(
    {
      queryKey: ['devSms'],
      queryFn: fetchLatestCodeSms,
      refetchInterval: SECOND_MS,
      enabled: isVisible,
    },
    queryClient,
  );
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="complementary"
      aria-label="Development inbox"
      className="absolute right-2 mt-2 rounded-2xl border border-white/20 bg-night/90 px-3 py-2"
      style={{top: initialWindowMetrics?.insets.top ?? 0}}>
      <AppText variant="small" tone="white" className="opacity-70">
        Test logins
      </AppText>
      {Object.entries(TEST_LOGINS).map(([role, {phone}]) => (
        <InboxRow key={role} phone={phone} value={role} />
      ))}
      {sms && (
        <>
          <AppText variant="small" tone="white" className="mt-1 opacity-70">
            Latest SMS
          </AppText>
          <InboxRow phone={sms.to} value={sms.text.match(CODE_PATTERN)?.[0]} />
        </>
      )}
      <Pressable
        role="button"
        aria-label="Hide development inbox"
        onPress={() => setIsDismissed(true)}
        className="absolute -right-1 -top-1 h-11 w-11 items-center justify-center active:opacity-70">
        <Icon glyph={CloseGlyph} size={16} color="white" />
      </Pressable>
    </View>
  );
}
