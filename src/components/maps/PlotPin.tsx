import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Pixel } from './mapCamera';
import { PIN_SIZE, PinIcon } from './PinIcon';

type PlotPinProps = {
  position: Pixel;
  accessibilityLabel: string;
  isDraggable: boolean;
  onDrop(position: Pixel): void;
};

const NO_OFFSET: Pixel = { x: 0, y: 0 };

export function PlotPin({ position, accessibilityLabel, isDraggable, onDrop }: PlotPinProps): ReactElement {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isDraggable)
    .minDistance(1)
    .onUpdate((event) => setDragOffset({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => onDrop({ x: position.x + event.translationX, y: position.y + event.translationY }))
    .onFinalize(() => setDragOffset(NO_OFFSET));
  const location = { left: position.x + dragOffset.x - PIN_SIZE / 2, top: position.y + dragOffset.y - PIN_SIZE };

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={accessibilityLabel} style={[styles.pin, location]}>
        <PinIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', zIndex: 4 } });
