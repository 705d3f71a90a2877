import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useColors } from '~/context/ThemeContext';
import { MAX_JOURNAL_TEXT_LENGTH } from '~/domain/journal';

import { createEditorWebViewProps } from './editorWebView';
import RichTextEditor, { type RichTextEditorProps } from './RichTextEditor';

const FONT_SIZE = 17;

type BodyFieldProps = Pick<
  RichTextEditorProps,
  'ref' | 'loadHtml' | 'onChange' | 'onFormatsChange' | 'onLengthExceeded'
>;

/** Hosts the rich-text editor and passes it the app's theme, text size and language. */
export function BodyField(props: BodyFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [webViewProps] = useState(() => createEditorWebViewProps(Platform.OS));

  // React Native's Keyboard.dismiss ignores a web view, whose keyboard would then cover Crisis.
  useFocusEffect(useCallback(() => () => void KeyboardController.dismiss(), []));

  return (
    <View className="flex-1">
      <RichTextEditor
        {...props}
        dom={webViewProps}
        label={t('journal.editor.bodyLabel')}
        placeholder={t('journal.editor.bodyPlaceholder')}
        colors={colors}
        // Android's web view applies the system text size itself.
        fontSize={Platform.OS === 'android' ? FONT_SIZE : FONT_SIZE * fontScale}
        maxLength={MAX_JOURNAL_TEXT_LENGTH}
      />
    </View>
  );
}
