import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { InlineNotice } from '~/components/common/InlineNotice';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { SafetyPlanSectionCard } from '~/components/safetyPlan/SafetyPlanSectionCard';
import { SAFETY_PLAN_STEPS } from '~/domain/safetyPlan';
import { useIsEmpty } from '~/hooks/useCollection';
import { safetyPlanItemStore } from '~/stores/safetyPlan';

export default function SafetyPlanRoute() {
  const { t } = useTranslation();
  const isEmpty = useIsEmpty(safetyPlanItemStore);

  return (
    <Screen
      title={t('safetyPlan.title')}
      footer={
        isEmpty && (
          <Button
            label={t('safetyPlan.empty.action')}
            onPress={() => router.navigate('/tools/safety-plan/edit')}
          />
        )
      }
    >
      <InlineNotice
        tone="danger"
        icon={LifeBuoy}
        message={t('safetyPlan.urgent.message')}
        action={{ label: t('safetyPlan.urgent.action'), onPress: () => router.navigate('/crisis') }}
      />
      <UnreadableDataNotice />
      {isEmpty ? (
        <EmptyState
          expression="resting"
          title={t('safetyPlan.empty.title')}
          message={t('safetyPlan.empty.message')}
        />
      ) : (
        <>
          <AppText color="textMuted">{t('safetyPlan.intro')}</AppText>
          {SAFETY_PLAN_STEPS.map((section, index) => (
            <SafetyPlanSectionCard key={section} section={section} stepNumber={index + 1} />
          ))}
          <SafetyPlanSectionCard section="reasons" />
        </>
      )}
      <InlineNotice tone="primary" icon={Lock} message={t('safetyPlan.privacy')} />
      <AppText variant="secondary" color="textMuted">
        {t('safetyPlan.source')}
      </AppText>
    </Screen>
  );
}
