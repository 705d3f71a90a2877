import { router, type Href } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import type { Badge } from '~/components/common/IconBadge';
import { LeadAction } from '~/components/common/LeadAction';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { TOOL_LINKS } from '~/components/tools/toolLinks';
import type { MoodEntry } from '~/domain/mood';
import { suggestNextSteps, type NextStep } from '~/domain/nextSteps';

const STEP_LINKS: Record<NextStep, Badge & { href: Href }> = {
  ...TOOL_LINKS,
  support: { icon: HeartHandshake, tone: 'danger', href: '/crisis' },
  journal: { icon: PenLine, tone: 'warning', href: '/journal/edit' },
  gratitude: { icon: Heart, tone: 'warning', href: '/journal/edit?template=gratitude' },
};

export function NextSteps({ entry }: { entry: MoodEntry }) {
  const { t } = useTranslation();

  const [leadStep, ...otherSteps] = suggestNextSteps(entry).map((step) => {
    const { icon, tone, href } = STEP_LINKS[step];
    return {
      icon,
      tone,
      title: t(`mood.nextSteps.${step}.title`),
      subtitle: t(`mood.nextSteps.${step}.subtitle`),
      onPress: () => router.navigate(href),
    };
  });

  return (
    <>
      {leadStep && <LeadAction {...leadStep} />}
      <ListGroup>
        {otherSteps.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </ListGroup>
    </>
  );
}
