import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';
import { IconButton } from '~/components/common/IconButton';
import type { SafetyPlanSection } from '~/domain/safetyPlan';
import { useRecords } from '~/hooks/useCollection';
import { safetyPlanItemStore } from '~/stores/safetyPlan';

import { SafetyPlanItemRow } from './SafetyPlanItemRow';
import { SECTION_BADGES } from './sectionBadges';

interface SafetyPlanSectionCardProps {
  section: SafetyPlanSection;
  /** Omitted for a section that is not a step. */
  stepNumber?: number;
}

export function SafetyPlanSectionCard({ section, stepNumber }: SafetyPlanSectionCardProps) {
  const { t } = useTranslation();
  const items = useRecords(safetyPlanItemStore).filter((item) => item.section === section);
  const title = t(`safetyPlan.sections.${section}.title`);

  return (
    <Card variant={stepNumber ? 'plain' : 'record'} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconBadge {...SECTION_BADGES[section]} />
        <AppText role="heading" variant="button" className="flex-1">
          {stepNumber ? t('safetyPlan.numberedTitle', { number: stepNumber, title }) : title}
        </AppText>
        <IconButton
          icon={items.length > 0 ? Pencil : Plus}
          color="accent"
          label={t('safetyPlan.editSection', { title })}
          onPress={() =>
            router.navigate({ pathname: '/tools/safety-plan/edit', params: { section } })
          }
          className="-mr-2"
        />
      </View>
      {items.map((item) => (
        <SafetyPlanItemRow key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <AppText variant="secondary" color="textMuted">
          {t(`safetyPlan.sections.${section}.guidance`)}
        </AppText>
      )}
    </Card>
  );
}
