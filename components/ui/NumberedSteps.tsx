import { View } from 'react-native';

import { splitBoldText } from '~/lib/text/splitBoldText';

import { Text } from './Text';

interface NumberedStepsProps {
  /** The app's own copy, never user input. Text between `**` marks is a menu name, set in bold. */
  steps: readonly string[];
}

export function NumberedSteps({ steps }: NumberedStepsProps) {
  return (
    <View role="list" className="gap-3">
      {steps.map((step, stepIndex) => (
        <View key={step} role="listitem" className="flex-row gap-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-brand">
            <Text variant="captionStrong" allowFontScaling={false}>
              {stepIndex + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">
            {splitBoldText(step).map(({ text, isBold }, partIndex) => (
              <Text key={partIndex} variant={isBold ? 'strong' : 'body'}>
                {text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}
