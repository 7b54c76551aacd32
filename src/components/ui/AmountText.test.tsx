import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { AmountText } from './AmountText';

function measureFontSize(amountYen: number, fontScale: number): number {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<AmountText amountYen={amountYen} maxFontSize={48} />);
  return StyleSheet.flatten(screen.getByText(/^¥/).props.style).fontSize;
}

test("grows with the system's text size", () => {
  expect(measureFontSize(980, 1.5)).toBe(72);
});

test('stops growing at the width of the screen', () => {
  expect(measureFontSize(100_000, 2)).toBeCloseTo(57, 0);
});
