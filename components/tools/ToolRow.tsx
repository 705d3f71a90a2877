import { LinkRow } from '~/components/common/LinkRow';

import { describeTool, type ToolLinkProps } from './toolLinks';

export function ToolRow(props: ToolLinkProps) {
  return <LinkRow {...describeTool(props)} />;
}
