import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { TextLink } from '~/components/common/TextLink';
import type { ImportSource } from '~/domain/import/importFile';
import type { SkippedRow } from '~/domain/import/skippedRow';

const PAGE_SIZE = 20;

export function SkippedRows({ source, rows }: { source: ImportSource; rows: SkippedRow[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (rows.length === 0) return null;
  return (
    <>
      <GroupLabel title={t('dataImport.skipped.title', { count: rows.length })} />
      <ListGroup>
        {rows.slice(0, visibleCount).map(({ filePath, line, reason }) => (
          <RowContent
            key={`${filePath}:${line}`}
            title={t(`dataImport.skipped.locations.${source}`, { filePath, line })}
            subtitle={t(`dataImport.skipped.reasons.${reason}`)}
          />
        ))}
        {rows.length > visibleCount && (
          <TextLink
            label={t('dataImport.skipped.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}
