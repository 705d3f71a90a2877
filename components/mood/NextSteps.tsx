import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { LeadAction } from '~/components/common/LeadAction';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import type { Tone } from '~/constants/theme';
import type { MoodEntry } from '~/domain/mood';
import { suggestNextSteps, type NextStep } from '~/domain/nextSteps';

const STEP_LINKS: Record<NextStep, { icon: LucideIcon; tone: Tone; href: Href }> = {
  support: { icon: HeartHandshake, tone: 'danger', href: '/crisis' },
  breathing: { icon: Wind, tone: 'info', href: '/tools/breathing' },
  grounding: { icon: Hand, tone: 'success', href: '/tools/grounding' },
  journal: { icon: PenLine, tone: 'warning', href: '/journal/edit' },
  gratitude: { icon: Heart, tone: 'warning', href: '/journal/edit?template=gratitude' },
  affirmations: { icon: Sparkles, tone: 'info', href: '/tools/affirmations' },
  meditation: { icon: Flower2, tone: 'primary', href: '/tools/meditation' },
  focus: { icon: Timer, tone: 'warning', href: '/tools/focus' },
  goals: { icon: Target, tone: 'success', href: '/goals' },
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
