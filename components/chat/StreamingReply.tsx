import { useStore } from 'zustand';

import { activeReplyStore } from '~/stores/activeReplies';

import { AssistantMessage } from './AssistantMessage';

/** The only component that renders on each delta. */
export function StreamingReply({ threadId }: { threadId: string }) {
  const text = useStore(activeReplyStore, (replies) => replies[threadId]?.text ?? '');
  return <AssistantMessage text={text.trim()} />;
}
