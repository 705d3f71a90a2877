import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { GroupLabel } from '~/components/common/GroupLabel';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { SwitchRow } from '~/components/common/SwitchRow';
import { CONTEXT_CATEGORIES } from '~/domain/aiConsent';
import { CONTEXT_DAY_COUNT } from '~/domain/aiContext';
import { useAiConsent, useAiConsentActions } from '~/hooks/useAiConsent';
import { useAsyncAction } from '~/hooks/useAsyncAction';

import { ConsentSheet } from './ConsentSheet';
import { ContextCategoryRow } from './ContextCategoryRow';
import { PayloadSheet } from './PayloadSheet';

export function AiSettings({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { granted, providerName } = useAiConsent();
  const revocation = useAsyncAction(useAiConsentActions(uid).revokeConsent);
  const [sheetName, setSheetName] = useState<'consent' | 'payload'>();
  const closeSheet = () => setSheetName(undefined);

  return (
    <>
      <GroupLabel title={t('chat.settings.consentGroup')} />
      <ListGroup>
        <SwitchRow
          icon={Sparkles}
          tone="primary"
          title={t('chat.settings.consent')}
          subtitle={t(`chat.settings.${granted ? 'granted' : 'notGranted'}`, { providerName })}
          isOn={granted}
          onChange={(isOn) => (isOn ? setSheetName('consent') : revocation.run())}
        />
        <ListRow
          icon={Eye}
          tone="info"
          title={t('chat.payload.open')}
          onPress={() => setSheetName('payload')}
        />
      </ListGroup>

      <GroupLabel title={t('chat.settings.contextGroup')} />
      <AppText variant="secondary" color="textMuted" className="-mt-1.5">
        {t('chat.settings.contextMessage', { count: CONTEXT_DAY_COUNT })}
      </AppText>
      <ListGroup>
        {CONTEXT_CATEGORIES.map((category) => (
          <ContextCategoryRow key={category} uid={uid} category={category} />
        ))}
      </ListGroup>
      <InlineNotice tone="success" icon={Lock} message={t('chat.settings.neverShared')} />

      {sheetName === 'consent' && (
        <ConsentSheet uid={uid} origin="settings" onGranted={closeSheet} onDecline={closeSheet} />
      )}
      {sheetName === 'payload' && <PayloadSheet onClose={closeSheet} />}
    </>
  );
}
