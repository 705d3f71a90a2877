import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { GroupLabel } from '~/components/common/GroupLabel';
import { IconBadge } from '~/components/common/IconBadge';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { WebsiteButton } from '~/components/crisis/WebsiteButton';
import { INSTRUMENTS, type InstrumentId } from '~/domain/instruments';

import { describeInstrument, describeRanges } from './assessmentLabels';

export function InstrumentDetails({ instrument }: { instrument: InstrumentId }) {
  const { t } = useTranslation();
  const { name, recallPeriodDays, citation, license, meaningfulChange, doi } =
    INSTRUMENTS[instrument];
  const { icon, tone, title } = describeInstrument(instrument);
  const sourceNotes = [
    citation,
    meaningfulChange &&
      t('assessments.about.meaningfulChange', {
        count: meaningfulChange.points,
        citation: meaningfulChange.citation,
      }),
    license,
  ].filter(Boolean);

  return (
    <>
      <Card variant="record" className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconBadge icon={icon} tone={tone} size={56} />
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {name}
            </AppText>
          </View>
        </View>
        <AppText>{t(`assessments.instruments.${instrument}.description`)}</AppText>
      </Card>
      <ListGroup>
        <RowContent
          icon={Calendar}
          title={t('assessments.about.recallTitle')}
          subtitle={
            recallPeriodDays
              ? t('assessments.about.recallDays', { count: recallPeriodDays })
              : t('assessments.about.recallNone')
          }
        />
        <RowContent
          icon={Calculator}
          title={t('assessments.about.scoringTitle')}
          subtitle={t(`assessments.instruments.${instrument}.scoring`)}
        />
        <RowContent
          icon={Info}
          title={t('assessments.about.limitsTitle')}
          subtitle={t('assessments.about.limits')}
        />
      </ListGroup>
      <GroupLabel title={t('assessments.about.rangesTitle')} />
      <Card className="gap-2">
        {describeRanges(instrument).map((range) => (
          <View key={range.label} accessible className="flex-row gap-3">
            <AppText className="flex-1">{range.name}</AppText>
            <AppText font="medium" color="accent">
              {range.limits}
            </AppText>
          </View>
        ))}
      </Card>
      <GroupLabel title={t('assessments.source')} />
      {sourceNotes.map((note) => (
        <AppText key={note} selectable variant="secondary" color="textMuted">
          {note}
        </AppText>
      ))}
      <WebsiteButton label={t('assessments.about.openSource')} url={`https://doi.org/${doi}`} />
    </>
  );
}
