import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { radii, sizes, spacing, useColors, type ColorName } from '../../theme';

export interface StepSummary {
  title: string;
  status: 'complete' | 'incomplete' | 'invalid';
}

interface EditorStepperProps {
  steps: StepSummary[];
  /** Equal to the number of steps on the preview. */
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function EditorStepper({ steps, currentIndex, onSelect }: EditorStepperProps): ReactElement {
  const colors = useColors();
  // The library's own circles are transparent, and only size the touch targets.
  const customStyles = {
    stepIndicatorSize: sizes.touchTarget,
    currentStepIndicatorSize: sizes.touchTarget,
    currentStepStrokeWidth: 0,
    stepIndicatorCurrentColor: 'transparent',
    stepIndicatorFinishedColor: 'transparent',
    stepIndicatorUnFinishedColor: 'transparent',
    separatorStrokeWidth: 2,
    separatorFinishedColor: colors.brand,
    separatorUnFinishedColor: colors.separator,
  };

  function renderStep({ position }: { position: number }): ReactElement | undefined {
    const step = steps[position];
    return (
      step && (
        <Touchable
          aria-label={getText(`editor.stepLabel.${step.status}`, {
            position: position + 1,
            title: step.title,
          })}
          onPress={() => onSelect(position)}
          style={styles.target}
        >
          <StepCircle status={step.status} index={position} currentIndex={currentIndex} />
        </Touchable>
      )
    );
  }

  return (
    <View style={styles.stepper}>
      <StepIndicator
        stepCount={steps.length}
        currentPosition={currentIndex}
        customStyles={customStyles}
        renderStepIndicator={renderStep}
        onPress={onSelect}
      />
    </View>
  );
}

interface StepCircleProps extends Pick<StepSummary, 'status'> {
  index: number;
  currentIndex: number;
}

function StepCircle({ status, index, currentIndex }: StepCircleProps): ReactElement {
  const colors = useColors();
  const isCurrent = index === currentIndex;
  const isInvalid = status === 'invalid' && !isCurrent;
  const isChecked = status === 'complete' && index < currentIndex;
  const isFilled = isCurrent || isChecked;
  const fill: ColorName = isInvalid ? 'error' : isFilled ? 'brand' : 'inputBackground';
  return (
    <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
      {isChecked ? (
        <Icon icon={Check} size={16} color="onBrand" />
      ) : (
        <Text
          variant="captionStrong"
          color={isInvalid || isFilled ? 'onBrand' : 'foregroundMuted'}
          allowFontScaling={false}
        >
          {isInvalid ? '!' : index + 1}
        </Text>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  stepper: { marginHorizontal: spacing.sm, marginBottom: spacing.xs },
  target: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget },
  circle: { ...centered, width: 26, height: 26, borderRadius: radii.pill },
});
