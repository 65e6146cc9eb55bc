import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import type { Option, SingleSelectProps } from './Option';
import { Touchable } from './Touchable';

interface SegmentProps {
  option: Option<unknown>;
  isSelected: boolean;
  isCompact: boolean;
  onPress(): void;
}

function Segment({ option, isSelected, isCompact, onPress }: SegmentProps) {
  const styles = useStyles();
  const color = isSelected ? (option.tone ?? 'text') : 'neutral';
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.segment,
          isCompact && styles.compactSegment,
          isSelected && styles.selectedSegment,
        ]}
      >
        {option.icon && <Icon name={option.icon} size={15} color={color} />}
        <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={color}>
          {option.label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Segments share the width. Labels that exceed it get smaller, and then scroll sideways. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SingleSelectProps<Value>) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const [maxContentWidth, setMaxContentWidth] = useState(0);
  const isCompact = trackWidth > 0 && maxContentWidth > trackWidth + 1;

  return (
    <View
      role="radiogroup"
      style={styles.track}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
        onContentSizeChange={width => setMaxContentWidth(Math.max(maxContentWidth, width))}
      >
        {options.map(option => (
          <Segment
            key={option.value}
            option={option}
            isSelected={option.value === value}
            isCompact={isCompact}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
  track: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: tones.neutral.fill },
  segments: { flexGrow: 1, paddingHorizontal: spacing.xs },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  compactSegment: { paddingHorizontal: spacing.xs },
  selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: shadows.raised },
}));
