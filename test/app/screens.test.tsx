import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleValues } from '../../dev/sampleHistory';
import { advanceTime, launchApp, pressText } from '../support/launchApp';
import { MemoryStorage } from '../support/MemoryStorage';
import { getWebView, sendPageEvent } from '../support/nativePlatform';

const TWO_QUESTION_SETUP = 'setup?questionIds=linear-programming-06,linear-programming-09';

jest.useFakeTimers();

test.each([
  ['', 'Subjects'],
  ['practice', 'Last session'],
  ['exams', 'Exam Bank'],
  ['progress', 'Attempts by subject'],
  ['settings', 'Reset progress'],
  ['subject/calculus', 'Limits'],
  ['topic/linear-programming', 'Practice this topic'],
  ['visualizer/feasible-region', 'Feasible region'],
  ['setup?topicId=limits', 'Limits'],
  ['question/gate-2025-cs1-q64', 'GATE 2025 CS, set 1, Q64 · restated'],
  ['solution/linear-programming-01', 'Steps'],
  ['paper/gate-2025-cs1', 'Start paper'],
  ['review', 'Review List'],
  ['about', 'Independence'],
  ['topic/removed', 'This topic is not here'],
  ['session/removed', 'This session is not here'],
])('the link "%s" opens a screen that shows "%s"', async (path, expectedText) => {
  await launchApp(path, { storage: new MemoryStorage(createSampleValues(60, Date.now())) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Papers segment lists papers by year', async () => {
  await launchApp('exams');
  await pressText('Papers');
  expect(screen.getByText('GATE 2025')).toBeOnTheScreen();
});

test('setup offers no question count for a set below the minimum count', async () => {
  await launchApp(TWO_QUESTION_SETUP);
  expect(screen.getByText('Your set of 2 questions')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Question count')).toBeNull();
});

test('an empty Review List leads to Practice setup', async () => {
  await launchApp('review');
  await pressText('Start practicing');
  expect(screen.getByLabelText('Question count')).toBeOnTheScreen();
});

test('tab labels ignore the system font scale', async () => {
  await launchApp('');
  expect(screen.getByText('Exams')).toHaveProp('allowFontScaling', false);
});

test('a paper review explains why its topic marks exceed the total', async () => {
  await launchApp('paper/gate-2025-cs1');
  await pressText('Start paper');
  await pressText('Hand in');
  await pressText('Hand in');
  expect(screen.getByText(/counts in each of them/)).toBeOnTheScreen();
});

test('a practice session runs through to its summary', async () => {
  await launchApp(TWO_QUESTION_SETUP);
  await pressText('Start');
  sendPageEvent({ type: 'choice', key: 'B' });
  await pressText('Submit');
  await pressText('Next');
  await pressText('Skip');
  expect(screen.getByLabelText('Score: 1 / 2')).toBeOnTheScreen();
});

test('a paper runs through to its review', async () => {
  await launchApp('paper/gate-2025-cs1');
  await pressText('Start paper');
  sendPageEvent({ type: 'choice', key: 'D' });
  await pressText('Hand in');
  await pressText('Hand in');
  expect(screen.getByLabelText('Marks: 1 / 18')).toBeOnTheScreen();
});

describe('while a paper is being sat', () => {
  let storage;

  async function relaunchAt(path) {
    screen.unmount();
    await launchApp(path, { storage });
  }

  beforeEach(async () => {
    storage = new MemoryStorage();
    await launchApp('paper/gate-2025-cs1', { storage });
    await pressText('Start paper');
  });

  test.each(['question', 'solution'])('its %s screen leads back to the paper', async (route) => {
    await relaunchAt(`${route}/gate-2025-cs1-q64`);
    await pressText('Continue the paper');
    expect(screen.getByText('Hand in')).toBeOnTheScreen();
  });

  test("another paper's solution opens", async () => {
    await relaunchAt('solution/gate-2017-ma-q24');
    expect(screen.getByText('Steps')).toBeOnTheScreen();
  });

  test('handing it in opens its solutions', async () => {
    await pressText('Hand in');
    await pressText('Hand in');
    await relaunchAt('solution/gate-2025-cs1-q64');
    expect(screen.getByText('Steps')).toBeOnTheScreen();
  });
});

test('a topic opens in the formula page that its list preloaded', async () => {
  await launchApp('subject/calculus');
  await advanceTime(500);
  const preloadedWebView = getWebView().instance;
  sendPageEvent({ type: 'ready' });
  await pressText('Limits');
  expect(preloadedWebView.postMessage).toHaveBeenLastCalledWith(expect.stringContaining('limit'));
});

test('a preloaded topic screen gives Home no Continue card', async () => {
  await launchApp('subject/calculus');
  await advanceTime(500);
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime(500);
  expect(screen.getByText('Subjects')).toBeOnTheScreen();
  expect(screen.queryByText('Continue')).toBeNull();
});

test('"Clear filters" empties the search field', async () => {
  await launchApp('exams');
  fireEvent.changeText(screen.getByLabelText('Search questions'), 'zzz');
  await advanceTime(500);
  await pressText('Clear filters');
  expect(screen.getByLabelText('Search questions')).toHaveDisplayValue('');
});

test.each([
  ['', 'Question 1 of 2'],
  ['about', 'Independence'],
])('with an active session, a launch at "%s" shows "%s"', async (path, expectedText) => {
  const storage = new MemoryStorage();
  await launchApp(TWO_QUESTION_SETUP, { storage });
  await pressText('Start');
  screen.unmount();
  await launchApp(path, { storage });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"Start again" returns to Home after a screen fails to render', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const WebFrame = () => {
    throw new Error('WebFrame failed to render');
  };
  await launchApp('topic/limits', { WebFrame });
  await pressText('Start again');
  expect(screen.getByText('Subjects')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
