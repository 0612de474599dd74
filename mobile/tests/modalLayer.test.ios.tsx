import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalLayer } from '../src/components/ui/ModalLayer';
import { useModalQueue } from '../src/stores/modalQueue';
import { fakeSystemView } from './support/FakeModal';

function TestModal({ isOpen }: { isOpen: boolean }) {
  return (
    <ModalLayer isOpen={isOpen} label="Match" onClose={jest.fn()}>
      <Text>It’s a match</Text>
    </ModalLayer>
  );
}

describe('a modal that opens under a system picker', () => {
  beforeEach(async () => {
    fakeSystemView.isPresented = true;
    await render(<TestModal isOpen />, { wrapper: SafeAreaProvider });
  });

  it('appears after the picker has closed', async () => {
    fakeSystemView.isPresented = false;

    expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
  });

  it('leaves the queue if it closes before it has appeared', async () => {
    await screen.rerender(<TestModal isOpen={false} />);

    await waitFor(() => expect(useModalQueue.getState().ids).toEqual([]));
  });
});
