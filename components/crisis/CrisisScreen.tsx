import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextLink } from '~/components/common/TextLink';
import { HelpContext } from '~/context/HelpContext';
import { findCrisisRegion, HELPLINE_DIRECTORY_URL } from '~/domain/crisisLines';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useRegionCode } from '~/hooks/useRegionCode';

import { CrisisLineCard } from './CrisisLineCard';
import { EmergencyCall } from './EmergencyCall';
import { RegionSheet } from './RegionSheet';
import { WebsiteButton } from './WebsiteButton';

interface CrisisScreenProps {
  isOpenedByAssessment?: boolean;
  onClose(): void;
  onOpenGrounding(): void;
  /** Omitted where personal records must not be reachable. */
  onOpenSafetyPlan?(): void;
}

export function CrisisScreen({
  isOpenedByAssessment,
  onClose,
  onOpenGrounding,
  onOpenSafetyPlan,
}: CrisisScreenProps) {
  const { t } = useTranslation();
  // Large text would push the emergency button off the screen, so it then precedes the heading.
  const isCallFirst = useIsTextLarge();
  // Local state keeps the region changeable when storage is failing.
  const [regionCode, setRegionCode] = useState(useRegionCode());
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const closeRegionSheet = () => setIsRegionSheetOpen(false);
  const region = findCrisisRegion(regionCode);
  const regionName = region?.name ?? t('crisis.region.choose');
  const emergencyCall = <EmergencyCall key={regionCode} region={region} />;

  return (
    <Screen title={t('common.getHelp')} exit="close" onExit={onClose} isHelpHidden>
      {isCallFirst && emergencyCall}
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t('crisis.title')}
        </AppText>
        <AppText color="textMuted">{t('crisis.message')}</AppText>
      </View>
      {!isCallFirst && emergencyCall}
      {isOpenedByAssessment && (
        <InlineNotice title={t('crisis.reason.title')} message={t('crisis.reason.message')} />
      )}

      <SectionHeader title={t('crisis.linesTitle')}>
        <TextLink
          icon={Globe}
          label={regionName}
          accessibilityLabel={t('crisis.region.change', { name: regionName })}
          onPress={() => setIsRegionSheetOpen(true)}
        />
      </SectionHeader>
      {region?.lines.map((line) => (
        <CrisisLineCard key={line.name} line={line} />
      ))}
      {!region && (
        <Card className="gap-3">
          <AppText>{t('crisis.unlisted.directoryMessage')}</AppText>
          <WebsiteButton
            variant="primary"
            label={t('crisis.unlisted.openDirectory')}
            url={HELPLINE_DIRECTORY_URL}
          />
        </Card>
      )}

      <ListGroup>
        {onOpenSafetyPlan && (
          <ListRow
            icon={ShieldCheck}
            tone="primary"
            title={t('crisis.safetyPlan.title')}
            subtitle={t('crisis.safetyPlan.subtitle')}
            onPress={onOpenSafetyPlan}
          />
        )}
        <ListRow
          icon={Hand}
          tone="success"
          title={t('crisis.grounding.title')}
          subtitle={t('crisis.grounding.subtitle')}
          onPress={onOpenGrounding}
        />
      </ListGroup>

      {/* On this screen, the sheet's help button returns to the numbers. */}
      <HelpContext value={closeRegionSheet}>
        <RegionSheet
          isOpen={isRegionSheetOpen}
          regionCode={regionCode}
          onSelect={setRegionCode}
          onClose={closeRegionSheet}
        />
      </HelpContext>
    </Screen>
  );
}
