import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button } from '../primitives/Button';
import { BottomSheet } from './BottomSheet';
import { ModalHost } from './modals';
import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

function SheetOwner() {
  const [isOpen, setIsOpen] = useState(false);
  const showSnackbar = useSnackbar();
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Button label="Notify" onPress={() => showSnackbar('Saved')} />
      <BottomSheet isOpen={isOpen} title="Sheet" onClose={() => setIsOpen(false)} />
    </>
  );
}

async function openSheet() {
  fireEvent.press(screen.getByText('Open'));
  await screen.findByText('Sheet');
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SnackbarProvider>
      <ModalHost>
        <SheetOwner />
      </ModalHost>
    </SnackbarProvider>
  );
});

afterEach(() => jest.useRealTimers());

test('hides the screen from screen readers only while a sheet is open', async () => {
  await openSheet();
  expect(screen.queryByText('Open')).toBeNull();

  fireEvent.press(screen.getByTestId('close-sheet'));

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('dismisses the snackbar when a sheet opens', async () => {
  fireEvent.press(screen.getByText('Notify'));
  await screen.findByText('Saved');

  await openSheet();

  expect(screen.queryByText('Saved')).toBeNull();
});

test('dismisses the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('stretches the innermost layer of the modal surface', async () => {
  await openSheet();

  expect(screen.getByTestId('modal-surface')).toHaveStyle(
    Platform.OS === 'ios' ? { flex: 1 } : { height: '100%' }
  );
});
