import { useNavigation } from '@react-navigation/native';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

/** A Screen with a title and a back button. `pinned` stays beneath the title while content scrolls. */
export function StackScreen({ title, subtitle, right, pinned, ...screenProps }) {
  const navigation = useNavigation();
  const header = (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        right={right}
        onBack={() => navigation.goBack()}
      />
      {pinned}
    </>
  );
  return <Screen header={header} {...screenProps} />;
}
