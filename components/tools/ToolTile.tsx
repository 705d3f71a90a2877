import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconBadge } from '~/components/common/IconBadge';

import { describeTool, type ToolLinkProps } from './toolLinks';

/** On a narrower screen, relative to the text size, two tiles cannot hold their titles. */
const MIN_TWO_COLUMN_WIDTH = 310;

/** Lay tiles out with `flex-row flex-wrap gap-2.5`. */
export function ToolTile(props: ToolLinkProps) {
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone, href, title, subtitle } = describeTool(props);

  return (
    <Card
      onPress={() => router.navigate(href)}
      className={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 'w-full' : 'w-2/5 grow'}
    >
      <IconBadge icon={icon} tone={tone} />
      <AppText font="medium" className="mt-2">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {subtitle}
      </AppText>
    </Card>
  );
}
