import Toast from 'react-native-toast-message';

export function showConflictToast({ didWin, name }) {
  Toast.show({
    type: 'info',
    text1: `“${name}” was also edited elsewhere`,
    text2: didWin
      ? 'Your edit came last and replaced the other one.'
      : 'A newer edit replaced yours.',
  });
}
