import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { RowContent } from '~/components/common/RowContent';
import type { Tone } from '~/constants/theme';

export interface Fact {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** Unboxed rows that say what a feature does and what it shares. */
export function FactList({ facts }: { facts: readonly Fact[] }) {
  return (
    <View>
      {facts.map((fact) => (
        <View key={fact.title} className="-my-1">
          <RowContent {...fact} />
        </View>
      ))}
    </View>
  );
}
