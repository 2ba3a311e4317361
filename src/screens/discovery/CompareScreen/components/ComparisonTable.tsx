import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import type {Turf} from '../../../../../domain/api/turfs';
import {Card} from '../../../../components/Card/Card';
import {Divider} from '../../../../components/List/Divider';
import {Photo} from '../../../../components/Photo/Photo';
import {useBottomPadding} from '../../../../components/Screen/useBottomPadding';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';
import {useSearchStore} from '../../../../store/searchStore';
import {useOpenTurf} from '../../../../utils/hooks/Turf/useOpenTurf';
import {useComparisonAttributes} from '../hooks/useComparisonAttributes';
import {ComparisonRow} from './ComparisonRow';
import {NextFreeTime} from './NextFreeTime';

/** A sport that every turf offers, so that their prices are comparable. */
function findSharedSport(
  turfs: Turf[],
  preferredSport: string | undefined,
): string | undefined {
  return [preferredSport, ...turfs.flatMap(turf => turf.sports)].find(
    code => code && turfs.every(turf => turf.sports.includes(code)),
  );
}

/** One column per turf. The column headings stay in place while the rows scroll. */
export function ComparisonTable({turfs}: {turfs: Turf[]}): ReactElement {
  const {t} = useTranslation();
  const sport = useSearchStore(filters =>
    findSharedSport(turfs, filters.sport),
  );
  const attributes = useComparisonAttributes(sport);
  const openTurf = useOpenTurf(sport);
  const paddingBottom = useBottomPadding();
  return (
    <>
      <View className="flex-row gap-1 px-gutter pb-2">
        {turfs.map(turf => (
          <Pressable
            key={turf.id}
            role="link"
            onPress={() => openTurf(turf)}
            className="flex-1 gap-1.5 active:opacity-70">
            <Photo uri={turf.coverPhotoUrl} className="h-20 rounded-2xl" />
            <AppText
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="pl-2">
              {turf.name}
            </AppText>
          </Pressable>
        ))}
      </View>
      <ScrollView contentContainerStyle={{paddingBottom}}>
        <Card isPadded={false} className="mx-3 px-2 py-1">
          <View className="gap-1.5 pb-3 pt-2">
            <AppText variant="small" tone="soft" className="px-2">
              {t('discovery.compare.nextFreeTime')}
            </AppText>
            <View className="flex-row gap-1">
              {turfs.map(turf => (
                <View key={turf.id} className="flex-1">
                  <NextFreeTime turf={turf} sport={sport} />
                </View>
              ))}
            </View>
          </View>
          {attributes.map(attribute => (
            <Fragment key={attribute.label}>
              <Divider />
              <ComparisonRow turfs={turfs} attribute={attribute} />
            </Fragment>
          ))}
        </Card>
      </ScrollView>
    </>
  );
}
