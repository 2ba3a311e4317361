import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {
  listFriendShares,
  listUnpaidShares,
  summariseShares,
  type Share,
} from '../../../../../domain/rules/split';
import {Badge} from '../../../../components/Badge/Badge';
import {Card} from '../../../../components/Card/Card';
import {ProgressBar} from '../../../../components/Control/ProgressBar';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {AppText} from '../../../../components/Text/AppText';

interface ProgressCardProps {
  shares: Share[];
  isCancelled: boolean;
}

export function ProgressCard({
  shares,
  isCancelled,
}: ProgressCardProps): ReactElement {
  const {t} = useTranslation();
  const {collected, outstanding, overpaid} = summariseShares(shares);
  const expected = collected + outstanding;
  const friendCount = listFriendShares(shares).length;
  const paidCount = friendCount - listUnpaidShares(shares).length;

  return (
    <Card className="gap-3">
      {isCancelled ? (
        <View>
          <AppText variant="heading">
            {t('organiser.split.progress.cancelled')}
          </AppText>
          {overpaid > 0 && (
            <AppText tone="soft">
              {t('organiser.split.progress.cancelledHint')}
            </AppText>
          )}
        </View>
      ) : (
        <View accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText variant="small" tone="soft">
              {t('organiser.split.progress.collected')}
            </AppText>
            <AppText variant="small" tone="soft">
              {t('organiser.split.progress.paidCount', {
                paidCount,
                friendCount,
              })}
            </AppText>
          </View>
          <AppText variant="display">
            {formatRupees(collected)}{' '}
            <AppText variant="cardTitle" tone="soft">
              {t('organiser.split.progress.ofTotal', {
                amount: formatRupees(expected),
              })}
            </AppText>
          </AppText>
          <ProgressBar fraction={outstanding > 0 ? collected / expected : 1} />
        </View>
      )}
      <View aria-live="polite" className="flex-row flex-wrap gap-2">
        {outstanding > 0 && (
          <Badge
            tone="violet"
            label={t('organiser.split.progress.outstanding', {
              amount: formatRupees(outstanding),
            })}
          />
        )}
        {overpaid > 0 && (
          <Badge
            tone="warning"
            label={t('organiser.split.progress.owed', {
              amount: formatRupees(overpaid),
            })}
          />
        )}
        {outstanding + overpaid === 0 && (
          <Badge
            tone="success"
            icon={CheckGlyph}
            label={t('organiser.split.progress.settled')}
          />
        )}
      </View>
    </Card>
  );
}
