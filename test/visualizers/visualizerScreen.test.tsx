import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getEntryKey, serializeValue } from '@/services/records/storedFormat';

import { advanceTime, launchApp, pressText } from '../support/launchApp';
import { MemoryStorage } from '../support/MemoryStorage';

const WORKSPACE_LAYOUT = { width: 390, height: 788 };

jest.useFakeTimers();

async function openScreen(id, settings = {}) {
  const storage = new MemoryStorage({
    [getEntryKey({ type: 'settings' })]: serializeValue(settings),
  });
  await launchApp(`visualizer/${id}`, { storage });
  fireEvent(screen.getByTestId('workspace'), 'layout', {
    nativeEvent: { layout: WORKSPACE_LAYOUT },
  });
  await advanceTime(500);
}

async function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

test('the canvas has a spoken summary', async () => {
  await openScreen('feasible-region');
  expect(screen.getByTestId('canvas')).toHaveAccessibleName(
    'Feasible region. Maximum z: 36.0000. x: 2.0000. y: 6.0000.',
  );
});

test('readouts follow the decimal places setting', async () => {
  await openScreen('newton-raphson', { decimals: 8 });
  expect(screen.getByTestId('readout')).toHaveTextContent(/^1\.41421356Root/);
});

test('the angle unit changes an angle slider and no other', async () => {
  await openScreen('cauchy-riemann', { angleUnit: 'degrees' });
  expect(screen.getByLabelText('Edit arg Δz: 45°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit |Δz|: 0.7')).toBeOnTheScreen();
});

test('dragging a handle updates its value', async () => {
  await openScreen('function-plot');
  const { left, top, width } = screen.getByTestId('drag-handle-x0').props.style;
  const start = { x: left + width / 2, y: top + width / 2 };
  const onYAxis = { x: (WORKSPACE_LAYOUT.width - 32) / 2, y: start.y };

  fireGestureHandler(getByGestureTestId('canvas-pan'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    onYAxis,
    { state: State.END, ...onYAxis },
  ]);
  await advanceTime(500);

  expect(screen.getByLabelText('Edit x₀: 0')).toBeOnTheScreen();
});

test.each(['canvas-pan', 'canvas-pinch', 'canvas-tap', 'slider-pan-values/a'])(
  'every callback of the %s gesture is a worklet',
  async (testId) => {
    await openScreen('function-plot');
    const callbacks = Object.values(getByGestureTestId(testId).handlers).filter(
      (value) => typeof value === 'function',
    );
    expect(callbacks).not.toEqual([]);
    expect(callbacks.filter((callback) => !callback.__workletHash)).toEqual([]);
  },
);

test('a screen reader can adjust a slider', async () => {
  await openScreen('function-plot');
  await performAccessibilityAction('a', 'decrement');
  expect(screen.getByLabelText('Edit a: 1.9')).toBeOnTheScreen();
});

test('a screen reader can move a handle', async () => {
  await openScreen('function-plot');
  await performAccessibilityAction(/^Tangent point/, 'ArrowRight');
  expect(screen.getByLabelText('Edit x₀: 1')).toBeOnTheScreen();
});

test('a "Try this" prompt loads its problem', async () => {
  await openScreen('feasible-region');
  await pressText('Try this');
  await pressText('Infeasible');
  expect(screen.getByTestId('readout')).toHaveTextContent(/No point meets every constraint/);
});

test('Play restarts from the first step and stops at the last', async () => {
  await openScreen('newton-raphson');
  fireEvent.press(screen.getByLabelText('Play'));
  expect(screen.getByText('1/6')).toBeOnTheScreen();

  for (let step = 1; step < 6; step += 1) {
    await advanceTime(1600);
  }

  expect(screen.getByText('6/6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});
