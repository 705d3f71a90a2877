import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconButton } from '~/components/common/IconButton';

interface PlanHeaderCardProps extends PropsWithChildren {
  tag: string;
  title: string;
  summary: string;
  editLabel: string;
  onEdit(): void;
}

/** The indigo card at the top of a habit or a goal. */
export function PlanHeaderCard({
  tag,
  title,
  summary,
  editLabel,
  onEdit,
  children,
}: PlanHeaderCardProps) {
  return (
    <Card variant="lead">
      <View className="gap-1 px-1 pb-1">
        <View className="-mr-3 -mt-1.5 flex-row items-center justify-between">
          <View className="shrink rounded-xl bg-onPrimary px-2.5 py-[3px]">
            <AppText variant="label" font="medium" color="primary">
              {tag}
            </AppText>
          </View>
          <IconButton icon={Pencil} color="onPrimary" label={editLabel} onPress={onEdit} />
        </View>
        <AppText role="heading" variant="title" color="onPrimary">
          {title}
        </AppText>
        {summary ? (
          <AppText variant="compact" color="onPrimary">
            {summary}
          </AppText>
        ) : null}
        {children}
      </View>
    </Card>
  );
}
