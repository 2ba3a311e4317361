import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {getShareBalance, type Share} from '../../../../../domain/rules/split';
import {Icon} from '../../../../components/Icon/Icon';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {AppText} from '../../../../components/Text/AppText';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {SettleButton} from './SettleButton';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

const STATE_STYLES = {
  organiser: {
    mark: 'bg-muted',
    icon: CheckGlyph,
    iconColor: 'soft',
    tone: 'soft',
  },
  nothing: {
    mark: 'bg-muted',
    icon: CheckGlyph,
    iconColor: 'soft',
    tone: 'soft',
  },
  paid: {
    mark: 'bg-lime',
    icon: CheckGlyph,
    iconColor: 'onLime',
    tone: 'success',
  },
  unpaid: {
    mark: 'border-2 border-outline',
    icon: null,
    iconColor: 'soft',
    tone: 'soft',
  },
  owes: {
    mark: 'bg-violet-tint',
    icon: Add,
    iconColor: 'violet',
    tone: 'violet',
  },
  isOwed: {
    mark: 'bg-warning-tint',
    icon: Minus,
    iconColor: 'warning',
    tone: 'warning',
  },
} as const;

interface ShareRowProps {
  share: Share;
  isOrganiser: boolean;
  onMark(paid: boolean): void;
}

function getFriendState(share: Share): keyof typeof STATE_STYLES {
  const balance = getShareBalance(share);
  if (share.paid && balance !== 0) {
    return balance > 0 ? 'owes' : 'isOwed';
  }
  if (share.amount === 0) {
    return 'nothing';
  }
  return share.paid ? 'paid' : 'unpaid';
}

/** A checkbox, or a Settle button when the share has changed since it was paid. */
export function ShareRow({
  share,
  isOrganiser,
  onMark,
}: ShareRowProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const state = isOrganiser ? 'organiser' : getFriendState(share);
  const {mark, icon, iconColor, tone} = STATE_STYLES[state];
  const {name} = share;
  const amount = formatRupees(share.amount);

  const content = (
    <>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${mark}`}>
        {icon && <Icon glyph={icon} size={16} color={iconColor} />}
      </View>
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" tone={tone}>
          {t(`organiser.split.shares.${state}`, {
            amount: formatRupees(Math.abs(getShareBalance(share))),
          })}
        </AppText>
      </View>
      {state === 'owes' || state === 'isOwed' ? (
        <SettleButton share={share} onSettle={() => onMark(true)} />
      ) : (
        share.amount > 0 && (
          <AppText variant="label" tone={share.paid ? 'soft' : 'violet'}>
            {amount}
          </AppText>
        )
      )}
    </>
  );

  return state === 'paid' || state === 'unpaid' ? (
    <Pressable
      role="checkbox"
      aria-checked={share.paid}
      aria-label={t('organiser.split.shares.label', {name, amount})}
      disabled={!isOnline}
      onPress={() => onMark(!share.paid)}
      className={`${ROW_CLASSES} active:opacity-70`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
