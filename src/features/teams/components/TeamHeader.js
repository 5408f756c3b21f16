import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';
import { IconButton } from '../../../components/IconButton.js';
import { Note } from '../../../components/Note.js';
import { Title } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { colors, space } from '../../../theme/tokens.js';
import { TeamSwitcherSheet } from './TeamSwitcherSheet.js';

export function TeamHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { team } = useTeam();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap="$2"
      paddingTop={insets.top + space[3]}
      paddingBottom="$2"
      paddingLeft="$4"
      paddingRight="$2"
    >
      <Touchable
        label={`${team.name}, switch team`}
        flexShrink={1}
        onPress={() => setIsSwitcherOpen(true)}
      >
        <XStack alignItems="center" gap="$1.5">
          <Title isProportional flexShrink={1} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {team.name}
          </Title>
          <XStack aria-hidden>
            <ChevronDown color={colors.cyan} size={20} />
          </XStack>
        </XStack>
        <Note numberOfLines={1}>{team.season}</Note>
      </Touchable>
      <IconButton
        icon={Settings}
        label="Team settings"
        onPress={() => navigation.navigate('TeamSettings')}
      />
      <TeamSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </XStack>
  );
}
