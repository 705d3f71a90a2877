import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { PressableScale } from '~/components/common/PressableScale';
import { TextLink } from '~/components/common/TextLink';
import type { Partnership } from '~/domain/partnerships';
import { useToday } from '~/hooks/useToday';

import { MemberCounts } from './MemberCounts';
import { MemberSummary } from './MemberSummary';
import { PartnerEventSheet, type PartnerEventKind } from './PartnerEventSheet';
import { formatCommitment } from './partnerLabels';

interface PartnerCardProps {
  partnership: Partnership;
  /** Opens the partner's page. Absent on that page. */
  onOpen?(): void;
}

export function PartnerCard({ partnership, onOpen }: PartnerCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [messageKind, setMessageKind] = useState<PartnerEventKind>();
  const { ownUid, partnerUid, members, commitments } = partnership;
  const isCheckedIn = members[ownUid]?.checkInStreak?.endDate === today;
  const proposal = commitments.find(
    ({ status, proposerUid }) => status === 'proposed' && proposerUid === partnerUid,
  );
  const summary = (
    <MemberSummary partnership={partnership} memberUid={partnerUid}>
      {onOpen && <AppIcon icon={ChevronRight} color="textMuted" size={18} />}
    </MemberSummary>
  );

  return (
    <Card className="gap-3.5">
      {onOpen ? <PressableScale onPress={onOpen}>{summary}</PressableScale> : summary}
      <MemberCounts partnership={partnership} memberUid={partnerUid} />
      {onOpen && proposal && (
        <TextLink
          icon={Sparkles}
          label={t('together.commitments.proposalNotice', { terms: formatCommitment(proposal) })}
          onPress={onOpen}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          size="compact"
          icon={isCheckedIn ? Check : Hand}
          label={t(isCheckedIn ? 'together.checkIn.done' : 'together.checkIn.action')}
          onPress={() => setMessageKind('checkIn')}
          className="min-w-[140px] grow"
        />
        <Button
          size="compact"
          variant="outlined"
          icon={PartyPopper}
          label={t('together.celebration.action')}
          onPress={() => setMessageKind('celebration')}
          className="min-w-[140px] grow"
        />
      </View>
      {messageKind && (
        <PartnerEventSheet
          partnership={partnership}
          kind={messageKind}
          onClose={() => setMessageKind(undefined)}
        />
      )}
    </Card>
  );
}
