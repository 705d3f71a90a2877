import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent, type RowContentProps } from '~/components/common/RowContent';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import { FlowStepScreen } from './FlowStepScreen';

interface FileSelectionStepProps {
  header: string;
  title: string;
  message?: string;
  facts: RowContentProps[];
  errorMessage?: string;
  isPending: boolean;
  onSelect(): void;
}

export function FileSelectionStep({
  facts,
  errorMessage,
  isPending,
  onSelect,
  ...texts
}: FileSelectionStepProps) {
  const { t } = useTranslation();
  useAnnouncement(errorMessage);

  return (
    <FlowStepScreen
      {...texts}
      stepIndex={0}
      next={{ label: t('backup.flow.chooseFile'), icon: FolderOpen, isPending, onPress: onSelect }}
    >
      {errorMessage ? <InlineNotice tone="danger" message={errorMessage} /> : null}
      <ListGroup>
        {facts.map((fact) => (
          <RowContent key={fact.title} {...fact} />
        ))}
      </ListGroup>
    </FlowStepScreen>
  );
}
