import { useState, type PropsWithChildren } from 'react';

import { GroundingScreen } from '~/components/tools/GroundingScreen';
import { HelpContext } from '~/context/HelpContext';
import { useHardwareBack } from '~/hooks/useHardwareBack';

import { CrisisScreen } from './CrisisScreen';

function InlineHelp({ onClose }: { onClose(): void }) {
  const [isGrounding, setIsGrounding] = useState(false);
  const closeGrounding = () => setIsGrounding(false);

  useHardwareBack(isGrounding ? closeGrounding : onClose);

  if (isGrounding) {
    return (
      <HelpContext value={closeGrounding}>
        <GroundingScreen onClose={closeGrounding} />
      </HelpContext>
    );
  }
  return <CrisisScreen onClose={onClose} onOpenGrounding={() => setIsGrounding(true)} />;
}

/** Makes "Get help now" work without the navigator. It shows no personal record. */
export function InlineHelpHost({ children }: PropsWithChildren) {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (isHelpOpen) return <InlineHelp onClose={() => setIsHelpOpen(false)} />;
  return <HelpContext value={() => setIsHelpOpen(true)}>{children}</HelpContext>;
}
