import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '~/constants/theme';

import { RowContent } from './RowContent';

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
