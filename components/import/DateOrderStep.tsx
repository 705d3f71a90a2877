import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlowStepScreen } from '~/components/backup/FlowStepScreen';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ListGroup } from '~/components/common/ListGroup';
import type { DateOrder } from '~/domain/import/dateSpellings';
import type { ImportErrorDetails } from '~/domain/import/importError';
import { formatDate } from '~/utils/dateFormats';

interface DateOrderStepProps {
  details: ImportErrorDetails;
  isPending: boolean;
  onAnswer(dateOrder: DateOrder): void;
  onBack(): void;
}

export function DateOrderStep({ details, isPending, onAnswer, onBack }: DateOrderStepProps) {
  const { t } = useTranslation();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const title = t('dataImport.dateOrder.title', { value: details.value });

  return (
    <FlowStepScreen
      header={t('dataImport.header')}
      title={title}
      message={t('dataImport.dateOrder.message', { line: details.line })}
      stepIndex={0}
      onBack={onBack}
      next={{
        label: t('common.next'),
        isDisabled: !dateOrder,
        isPending,
        onPress: () => dateOrder && onAnswer(dateOrder),
      }}
    >
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {details.candidates?.map(({ order, localDate }) => (
            <ChoiceRow
              key={order}
              role="radio"
              title={formatDate(localDate, 'dayMonthYear')}
              subtitle={order && t(`dataImport.dateOrder.${order}`)}
              isSelected={order === dateOrder}
              onPress={() => setDateOrder(order)}
            />
          ))}
        </ListGroup>
      </View>
    </FlowStepScreen>
  );
}
