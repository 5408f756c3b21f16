import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { memo, useCallback } from 'react';
import { FlatList } from 'react-native';
import { YStack } from 'tamagui';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListHeader } from '../../components/ListHeader.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { useRouteParams } from '../../hooks/useRouteParams.js';
import { formatCount, joinDetails } from '../../lib/formatText.js';
import { toOptions, ZONE_LABELS } from '../../lib/labels.js';
import { describeVolume } from './descriptions.js';
import { useLibrary } from './services.js';

const SEGMENT_OPTIONS = toOptions({ workouts: 'Workouts', drills: 'Drills' });

const SEGMENTS = {
  workouts: {
    kind: 'workout',
    icon: ClipboardList,
    emptyMessage: 'A workout is a list of drills that you assign together.',
    getEditorRoute: (workoutId) => ['WorkoutEditor', { workoutId }],
    describeItem: (workout, library) =>
      joinDetails(describeVolume(library.getDrills(workout.drillIds)), `v${workout.version}`),
  },
  drills: {
    kind: 'drill',
    icon: Target,
    emptyMessage: 'A drill is a number of shots from one zone.',
    getEditorRoute: (drillId) => ['DrillEditor', { drillId }],
    describeItem: (drill) => joinDetails(describeVolume([drill]), ZONE_LABELS[drill.zone]),
  },
};

const LibraryHeader = memo(function LibraryHeader({
  segment,
  itemCount,
  onSelectSegment,
  onCreate,
}) {
  const { kind } = SEGMENTS[segment];
  return (
    <YStack gap="$4">
      <Segments
        label="Library"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={onSelectSegment}
      />
      {itemCount > 0 ? (
        <ListHeader
          title={formatCount(itemCount, kind)}
          action={<Button label={`New ${kind}`} icon={Plus} isCompact onPress={() => onCreate()} />}
        />
      ) : null}
    </YStack>
  );
});

const LibraryRow = memo(function LibraryRow({ itemId, name, description, onOpen }) {
  return <ListRow title={name} subtitle={description} onPress={() => onOpen(itemId)} />;
});

export function LibraryScreen({ navigation }) {
  const library = useLibrary();
  const [params, setParams] = useRouteParams();
  const segment = params.segment === 'drills' ? 'drills' : 'workouts';
  const { kind, icon, emptyMessage, getEditorRoute, describeItem } = SEGMENTS[segment];
  const items = library[segment];
  const openEditor = useCallback(
    (itemId) => navigation.navigate(...getEditorRoute(itemId)),
    [navigation, getEditorRoute],
  );
  const selectSegment = useCallback((value) => setParams({ segment: value }), [setParams]);

  const listHeader = (
    <LibraryHeader
      segment={segment}
      itemCount={items.length}
      onSelectSegment={selectSegment}
      onCreate={openEditor}
    />
  );
  const emptyState = (
    <EmptyState
      icon={icon}
      title={`No ${kind}s yet`}
      message={emptyMessage}
      actionLabel={`New ${kind}`}
      onAction={() => openEditor()}
    />
  );

  return (
    <Screen hasTabBar isScrollable={false}>
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <LibraryRow
            itemId={item.id}
            name={item.name}
            description={describeItem(item, library)}
            onOpen={openEditor}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          library.status === 'ready' ? emptyState : <QueryFallback status={library.status} />
        }
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
