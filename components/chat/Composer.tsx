import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useDeferredValue, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DiscardDialog } from '~/components/common/DiscardDialog';
import { IconButton } from '~/components/common/IconButton';
import { isSendableText } from '~/domain/chat';
import { containsRiskPhrase } from '~/domain/riskPhrases';
import { useChatDraft, usePendingMessageId } from '~/hooks/useChatThread';
import { useDictation } from '~/hooks/useDictation';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import type { OutgoingMessage } from '~/hooks/useSendMessage';
import { abortReply } from '~/stores/activeReplies';
import { playImpactHaptic } from '~/utils/haptics';
import { createId } from '~/utils/ids';

import { ContextBar } from './ContextBar';
import { CrisisBanner } from './CrisisBanner';
import { DictationPanel } from './DictationPanel';
import { MessageField } from './MessageField';

interface ComposerProps extends PropsWithChildren {
  threadId: string;
  /** The text of a thread that has no saved draft. */
  defaultText: string;
  canSend: boolean;
  hasRiskInThread: boolean;
  onSend(message: OutgoingMessage): void;
}

/** Holds the draft, so that typing does not render the messages. `children` are notices. */
export function Composer({
  threadId,
  defaultText,
  canSend,
  hasRiskInThread,
  onSend,
  children,
}: ComposerProps) {
  const { t } = useTranslation();
  const { text, guard, changeText, clearText } = useChatDraft(threadId, defaultText);
  const { isAvailable, status, startDictation, stopDictation } = useDictation(text, changeText);
  const isReplying = usePendingMessageId(threadId) !== undefined;
  const deferredText = useDeferredValue(text);
  const hasRiskInDraft = useMemo(() => containsRiskPhrase(deferredText), [deferredText]);
  const hasRisk = hasRiskInThread || hasRiskInDraft;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // Above the keyboard, a short screen cannot hold both the crisis banner and the context bar.
  const isContextBarHidden = useIsShortScreen() && isKeyboardVisible && hasRisk;

  function handleChangeText(newText: string) {
    stopDictation();
    changeText(newText);
  }

  function handleSend() {
    playImpactHaptic();
    // An unedited starter becomes a draft here, so declining consent keeps it.
    handleChangeText(text);
    onSend({ id: createId(), text: text.trim(), onSaved: clearText });
  }

  return (
    <View className="shrink px-5 pb-4">
      {/* The notices scroll when the keyboard leaves too little room, so the field stays visible. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2"
      >
        {hasRisk && <CrisisBanner />}
        <DictationPanel status={status} onStop={stopDictation} />
        {children}
      </ScrollView>
      {!isContextBarHidden && <ContextBar threadId={threadId} draftText={text} />}
      <MessageField text={text} onChangeText={handleChangeText}>
        {isAvailable && status !== 'listening' && (
          <IconButton icon={Mic} label={t('chat.dictation.start')} onPress={startDictation} />
        )}
        <IconButton
          icon={isReplying ? Square : ArrowUp}
          label={t(`chat.composer.${isReplying ? 'stop' : 'send'}`)}
          color="onPrimary"
          className="bg-primary"
          isDisabled={!isReplying && !(canSend && isSendableText(text))}
          onPress={isReplying ? () => abortReply(threadId) : handleSend}
        />
      </MessageField>
      <DiscardDialog guard={guard} />
    </View>
  );
}
