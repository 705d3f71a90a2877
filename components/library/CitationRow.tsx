import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/common/ListRow';
import { useServices } from '~/context/ServicesContext';
import { formatHostname, type Citation } from '~/domain/libraryCitations';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useOpenLibraryLink } from '~/hooks/useOpenLibraryLink';
import { showToast } from '~/utils/toast';

/** Opens the cited page. A book has no page, so its reference goes to the share sheet. */
export function CitationRow({ citation }: { citation: Citation }) {
  const { t } = useTranslation();
  const { textSharer } = useServices();
  const openLink = useOpenLibraryLink();
  const sharing = useAsyncAction(textSharer.shareText, () =>
    showToast(t('library.citations.shareFailed'), 'danger'),
  );

  const { title, details } =
    citation.kind === 'fact'
      ? {
          title: formatHostname(citation.url),
          details: t('library.citations.facts', {
            count: citation.takeawayNumbers.length,
            numbers: citation.takeawayNumbers.join(', '),
          }),
        }
      : citation;

  function handlePress() {
    if (citation.kind === 'book') void sharing.run(`${title}\n${details}`);
    else void openLink(citation.url);
  }

  return (
    <ListRow
      title={title}
      subtitle={details}
      trailingIcon={citation.kind === 'book' ? Share2 : ExternalLink}
      onPress={handlePress}
    />
  );
}
