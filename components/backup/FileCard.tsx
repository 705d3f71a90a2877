import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { Card } from '~/components/common/Card';
import { RowContent } from '~/components/common/RowContent';

export function FileCard({ fileName, subtitle }: { fileName: string; subtitle?: string }) {
  return (
    <Card variant="record">
      <View className="-my-3">
        <RowContent icon={FileText} tone="primary" title={fileName} subtitle={subtitle} />
      </View>
    </Card>
  );
}
