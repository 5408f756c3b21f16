import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { showConflictToast } from '../../src/app/notices/showConflictToast.js';
import { launchApp } from './support/app.js';

describe('a second conflict', () => {
  beforeEach(async () => {
    launchApp();
    await screen.findByLabelText('Email');
    showConflictToast({ didWin: false, name: 'Floaters' });
    await screen.findByText('“Floaters” was also edited elsewhere');
  });

  afterEach(() => Toast.hide());

  test('joins the one that is showing', async () => {
    showConflictToast({ didWin: true, name: 'Layups' });

    expect(await screen.findByText(/Layups/)).toHaveTextContent(
      '“Floaters”: a newer edit replaced yours. “Layups”: your edit came last.',
    );
  });

  test('shows alone once the first has been hidden', async () => {
    Toast.hide();
    showConflictToast({ didWin: true, name: 'Layups' });

    expect(await screen.findByText('“Layups” was also edited elsewhere')).toBeOnTheScreen();
  });
});
