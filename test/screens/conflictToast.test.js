import { act, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { showConflictToast } from '../../src/app/notices/showConflictToast.js';
import { launchApp } from './support/app.js';

beforeEach(async () => {
  launchApp();
  await screen.findByLabelText('Email');
  act(() => showConflictToast({ didWin: false, name: 'Floaters' }));
});

describe('a second conflict', () => {
  afterEach(() => act(() => Toast.hide()));

  test('joins the one that is showing', () => {
    act(() => showConflictToast({ didWin: true, name: 'Layups' }));

    expect(screen.getByText(/Floaters/)).toHaveTextContent(
      '“Floaters”: a newer edit replaced yours. “Layups”: your edit came last.',
    );
  });

  test('shows alone once the first has been hidden', () => {
    act(() => Toast.hide());
    act(() => showConflictToast({ didWin: true, name: 'Layups' }));

    expect(screen.getByText('“Layups” was also edited elsewhere')).toBeOnTheScreen();
  });
});
