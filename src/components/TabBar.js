import { XStack } from 'tamagui';
import { TabBarItem } from './TabBarItem.js';

/** The `tabBar` of a bottom-tab navigator. Reads the options `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function handlePress(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <XStack
      role="tablist"
      marginHorizontal={-1}
      paddingHorizontal="$1"
      paddingBottom={insets.bottom}
      backgroundColor="$tabBarFill"
      borderWidth={1}
      borderBottomWidth={0}
      borderColor="$cardBorder"
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            title={title}
            renderIcon={tabBarIcon}
            hasBadge={Boolean(tabBarBadge)}
            isSelected={isSelected}
            onPress={() => handlePress(route, isSelected)}
          />
        );
      })}
    </XStack>
  );
}
