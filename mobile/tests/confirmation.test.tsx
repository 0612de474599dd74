import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '../src/components/ui/ConfirmationHost';
import { answerConfirmation, requestConfirmation } from '../src/stores/confirmation';
import { pressButton } from './support/renderApp';

/** Returns the mock that receives the answer. */
function sendRequest(title: string) {
  const onAnswer = jest.fn();
  void requestConfirmation({ title, message: 'Are you sure?', confirmLabel: 'Yes' }).then(onAnswer);
  return onAnswer;
}

async function renderDialog(title: string) {
  const onAnswer = sendRequest(title);
  await render(<ConfirmationHost />, { wrapper: SafeAreaProvider });
  await screen.findByText(title);
  return onAnswer;
}

describe('a request during the fade-out of a dialog', () => {
  async function confirmAndSendRequest(title: string) {
    let onAnswer;
    await act(async () => {
      answerConfirmation(true);
      onAnswer = sendRequest(title);
    });
    await screen.findByText(title);
    return onAnswer;
  }

  it('leaves that dialog its answer', async () => {
    const onFirstAnswer = await renderDialog('First?');

    await confirmAndSendRequest('Second?');

    expect(onFirstAnswer).toHaveBeenCalledWith(true);
  });

  it('gets its own answer', async () => {
    await renderDialog('First?');
    const onSecondAnswer = await confirmAndSendRequest('Second?');

    await pressButton('Cancel');

    expect(onSecondAnswer).toHaveBeenCalledWith(false);
  });
});

it('ignores a second answer during the fade-out', async () => {
  const onAnswer = await renderDialog('First?');

  await act(async () => {
    answerConfirmation(false);
    answerConfirmation(true);
  });

  expect(onAnswer).toHaveBeenCalledWith(false);
});

it('cancels the request when the host unmounts', async () => {
  const onAnswer = await renderDialog('First?');

  await screen.unmount();

  expect(onAnswer).toHaveBeenCalledWith(false);
});
