import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@/src/theme/fonts';

import { Button } from './Button';
import { NumberStepper } from './NumberStepper';

function TempoForm({ initialTempo }: { initialTempo: number | null }) {
  const [tempo, setTempo] = useState(initialTempo);
  return (
    <GestureHandlerRootView>
      <NumberStepper
        label="Tempo"
        value={tempo}
        range={{ min: 20, max: 300 }}
        decimalCount={1}
        initialValue={120}
        onChange={setTempo}
        onClear={() => setTempo(null)}
      />
      <Button label="Reset" onPress={() => setTempo(null)} />
    </GestureHandlerRootView>
  );
}

function renderTempoField(initialTempo: number | null) {
  render(<TempoForm initialTempo={initialTempo} />);
  return screen.getByLabelText('Tempo');
}

beforeAll(() => loadAsync(FONT_ASSETS));

test.each([
  ['Increase Tempo', 100, '101'],
  ['Decrease Tempo', 100, '99'],
  ['Increase Tempo', null, '120'],
])('%s changes %s to %s', (name, initialTempo, expectedText) => {
  const field = renderTempoField(initialTempo);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(field).toHaveDisplayValue(expectedText);
});

test('Increase is disabled at the maximum', () => {
  renderTempoField(300);

  expect(screen.getByRole('button', { name: 'Increase Tempo' })).toBeDisabled();
});

test('text is not clamped while it is typed', () => {
  const field = renderTempoField(100);

  fireEvent.changeText(field, '1');

  expect(field).toHaveDisplayValue('1');
});

test.each([
  ['999', '300'],
  ['92,5', '92.5'],
  ['abc', '100'],
  ['', ''],
])('"%s" becomes "%s" on blur', (typedText, expectedText) => {
  const field = renderTempoField(100);
  fireEvent.changeText(field, typedText);

  fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue(expectedText);
});

test('a form reset replaces the typed text', () => {
  const field = renderTempoField(null);
  fireEvent.changeText(field, '128');

  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));

  expect(field).toHaveDisplayValue('');
});
