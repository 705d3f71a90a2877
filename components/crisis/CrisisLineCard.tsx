import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Tag } from '~/components/common/Tag';
import type { CrisisLine } from '~/domain/crisisLines';
import { joinDetails } from '~/utils/text';

import { CallButton } from './CallButton';
import { ManualContact } from './ManualContact';
import { SmsButton } from './SmsButton';
import { WebsiteButton } from './WebsiteButton';

export function CrisisLineCard({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const languageNames: Record<string, string> = t('crisis.languages', { returnObjects: true });
  const hours = line.isAlwaysOpen ? t('crisis.alwaysOpen') : line.hours;
  const languages = line.languages?.map((code) => languageNames[code]).join(', ');

  return (
    <Card className="gap-3">
      <View className="items-start gap-0.5">
        <AppText font="medium">{line.name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(hours, languages)}
        </AppText>
        {line.note && <AppText variant="secondary">{line.note}</AppText>}
        {line.audience === 'youth' && <Tag label={t('crisis.youth')} />}
      </View>
      {line.dial && line.requiresManualDial && (
        <ManualContact instruction={t('crisis.manualDial')} address={line.dial} />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {line.dial && !line.requiresManualDial && (
          <CallButton
            phoneNumber={line.dial}
            displayNumber={line.displayNumber ?? line.dial}
            size="compact"
            className="grow"
          />
        )}
        {line.sms && (
          <SmsButton
            phoneNumber={line.sms.number}
            keyword={line.sms.keyword ?? undefined}
            size="compact"
            className="grow"
          />
        )}
        {line.whatsapp && (
          <WebsiteButton
            label={t('crisis.whatsapp')}
            url={`https://wa.me/${line.whatsapp.replace('+', '')}`}
            className="grow"
          />
        )}
        {(!line.isAlwaysOpen || line.requiresManualDial) && (
          <WebsiteButton label={t('crisis.website')} url={line.website} className="grow" />
        )}
      </View>
    </Card>
  );
}
