import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  onConfirm,
  children,
  ...overlayProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Overlay {...overlayProps}>
      <View className="mx-6 my-auto shrink rounded-3xl bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 p-5">
          <AppText role="heading" variant="heading" font="semibold" className="text-center">
            {overlayProps.title}
          </AppText>
          <AppText color="textMuted" className="mb-2 text-center">
            {message}
          </AppText>
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={overlayProps.onClose}
          />
        </ScrollView>
      </View>
      <View className="h-16" />
    </Overlay>
  );
}
