import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { PressableScale } from '~/components/common/PressableScale';
import { RowContent } from '~/components/common/RowContent';
import { TextField } from '~/components/common/TextField';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { MAX_GOAL_FIELD_LENGTH, type FrameworkField } from '~/domain/goals';

interface GuidedFieldProps {
  field: FrameworkField;
  value: string;
  isInitiallyExpanded: boolean;
  onChange(text: string): void;
}

/** One step of a framework: a row with its question or answer, which expands into a text field. */
export function GuidedField({ field, value, isInitiallyExpanded, onChange }: GuidedFieldProps) {
  const { t } = useTranslation();
  const isTooLong = value.length > MAX_GOAL_FIELD_LENGTH;
  // A field with an error stays expanded, because the error disables Save.
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || isTooLong);
  const { label, question, example } = t(`goals.fields.${field}`, { returnObjects: true });
  const isAnswered = value.trim() !== '';

  const initial = (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-[14px] ${isAnswered ? 'bg-primary' : 'bg-primaryTint'}`}
    >
      <AppText
        variant="button"
        font="semibold"
        color={isAnswered ? 'onPrimary' : 'accent'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label.charAt(0)}
      </AppText>
    </View>
  );

  return (
    <>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded || isTooLong)}
      >
        <RowContent
          leading={initial}
          title={label}
          subtitle={isAnswered && !isExpanded ? value : question}
        >
          <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
        </RowContent>
      </PressableScale>
      {isExpanded && (
        <View className="pb-4">
          <TextField
            multiline
            isLabelHidden
            label={label}
            placeholder={t('goals.example', { example })}
            characterLimit={MAX_GOAL_FIELD_LENGTH}
            value={value}
            onChangeText={onChange}
          />
        </View>
      )}
    </>
  );
}
