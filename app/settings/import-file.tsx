import { Redirect, useLocalSearchParams } from 'expo-router';

import { ImportFlow } from '~/components/import/ImportFlow';
import { IMPORT_SOURCES } from '~/domain/import/importFile';

export default function ImportFileRoute() {
  const params = useLocalSearchParams<{ source?: string }>();
  const source = IMPORT_SOURCES.find((name) => name === params.source);

  return source ? (
    <ImportFlow key={source} source={source} />
  ) : (
    <Redirect href="/settings/import" />
  );
}
