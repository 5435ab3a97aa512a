import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { createAppStore } from '@/store/createAppStore';
import { chooseOptionIndex } from '@/test/support/quizSolver';
import { pressAlertButton, pressControl, pressElement, renderApp } from '@/test/support/renderApp';
import { createCompletedLevelsState, PRO_STATE } from '@/test/support/storedValues';

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

async function answerQuestion(shouldBeCorrect) {
  const options = screen.getAllByTestId('quiz-option');
  const prompt = getText(screen.getByTestId('quiz-prompt'));
  await pressElement(options[chooseOptionIndex(prompt, options.map(getText), shouldBeCorrect)]);
}

async function completeQuiz(correctCount) {
  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    await answerQuestion(questionIndex < correctCount);
    await pressControl(/^(Continue|See results)$/);
  }
}

test('8 of 10 leads to the next level', async () => {
  await renderApp('/learn/quiz/n5-1');
  await completeQuiz(8);
  await pressControl('Next level');
  expect(screen.getByTestId('character')).toHaveTextContent('百');
});

test('7 of 10 lists the three misses', async () => {
  await renderApp('/learn/quiz/n5-1');
  await completeQuiz(7);
  expect(screen.getAllByTestId('answer-row')).toHaveLength(3);
});

test('two taps in one frame save one answer', async () => {
  const dependencies = await renderApp('/learn/quiz/n5-1');
  const [firstOption, secondOption] = screen.getAllByTestId('quiz-option');
  await act(async () => {
    fireEvent.press(firstOption);
    fireEvent.press(secondOption);
  });
  const stats = Object.values(createAppStore(dependencies).getState().itemStats);
  expect(stats.map(({ correct, wrong }) => correct + wrong)).toEqual([1]);
});

test.each([
  ['Cancel', '/learn/quiz/n5-1'],
  ['Leave', '/learn'],
])('going back midway and choosing %s ends at %s', async (buttonText, expectedPath) => {
  const alertSpy = jest.spyOn(Alert, 'alert');
  await renderApp('/learn');
  await act(async () => router.navigate('/learn/quiz/n5-1'));
  await answerQuestion(true);

  await act(async () => router.back());
  await pressAlertButton(alertSpy, buttonText);

  expect(screen).toHavePathname(expectedPath);
});

test('a perfect exam puts the seal on its section', async () => {
  await renderApp('/learn/exam/n5', { storedState: PRO_STATE });
  await pressControl('Start exam');
  for (let questionIndex = 0; questionIndex < 20; questionIndex += 1) await answerQuestion(true);
  await pressControl('Done');
  expect(screen).toHavePathname('/learn');
  expect(screen.getByTestId('seal')).toBeOnTheScreen();
});

test.each([
  [true, 'Streak: 2'],
  [false, 'Streak: 0'],
])(
  'in practice, a right answer and then correct=%s shows "%s"',
  async (isCorrect, expectedText) => {
    await renderApp('/learn/practice/n5', {
      storedState: { ...PRO_STATE, ...createCompletedLevelsState(['n5-1']) },
    });
    await answerQuestion(true);
    await pressControl('Continue');
    await answerQuestion(isCorrect);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a level that is not reached names the open level', async () => {
  await renderApp('/learn/quiz/hiragana-3');
  expect(screen.getByText('Complete level 1 first')).toBeOnTheScreen();
});
