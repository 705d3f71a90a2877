import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from '~/components/common/Button';

import { ManualContact, type ManualContactProps } from './ManualContact';

interface ContactButtonProps extends Omit<ButtonProps, 'onPress'> {
  onOpen(): Promise<void>;
  fallback: ManualContactProps;
}

/** A button that opens another app, and shows `fallback` if that fails. */
export function ContactButton({ onOpen, fallback, className = '', ...button }: ContactButtonProps) {
  const [hasFailed, setHasFailed] = useState(false);

  function handleFailure() {
    setHasFailed(true);
    // `announceMessage` is silent while the app is locked, and Crisis must not be.
    AccessibilityInfo.announceForAccessibility(`${fallback.instruction} ${fallback.address}`);
  }

  return (
    <View className={`max-w-full gap-2 ${className}`}>
      <Button {...button} onPress={() => onOpen().catch(handleFailure)} />
      {hasFailed && <ManualContact {...fallback} />}
    </View>
  );
}
