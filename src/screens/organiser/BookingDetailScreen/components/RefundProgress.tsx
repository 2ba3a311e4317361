import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Refund} from '../../../../../domain/api/payments';
import {formatDayTime, formatRupees} from '../../../../../domain/rules/format';
import {TINTS, type Tint} from '../../../../components/Badge/tints';
import {Icon, type Glyph} from '../../../../components/Icon/Icon';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {AppText} from '../../../../components/Text/AppText';

const STEP_APPEARANCES: Record<Refund['status'], {icon: Glyph; tone: Tint}> = {
  pending: {icon: Clock, tone: 'violet'},
  processed: {icon: CheckGlyph, tone: 'success'},
  failed: {icon: Danger, tone: 'warning'},
};

interface RefundStepProps {
  status: Refund['status'];
  title: string;
  caption: string;
  isLast?: boolean;
}

function RefundStep({
  status,
  title,
  caption,
  isLast = false,
}: RefundStepProps): ReactElement {
  const {icon, tone} = STEP_APPEARANCES[status];
  const {background, textTone} = TINTS[tone];
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-7 w-7 items-center justify-center rounded-full ${background}`}>
          <Icon glyph={icon} size={16} color={textTone} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 pt-1 ${isLast ? '' : 'pb-3'}`}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="soft">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

export function RefundProgress({refund}: {refund: Refund}): ReactElement {
  const {t} = useTranslation();
  const {status} = refund;
  return (
    <View className="gap-2 rounded-2xl bg-ground p-3">
      <View accessible className="flex-row gap-3">
        <AppText variant="label" className="flex-1">
          {t(`organiser.money.reasons.${refund.reason}`)}
        </AppText>
        <AppText variant="label" tone="violet">
          {formatRupees(refund.amount)}
        </AppText>
      </View>
      <View aria-live="polite">
        <RefundStep
          status="processed"
          title={t('organiser.money.requested')}
          caption={formatDayTime(Date.parse(refund.createdAt))}
        />
        <RefundStep
          isLast
          status={status}
          title={t(`organiser.money.steps.${status}`)}
          caption={
            status === 'processed'
              ? formatDayTime(Date.parse(refund.updatedAt))
              : t(`organiser.money.hints.${status}`)
          }
        />
      </View>
    </View>
  );
}
