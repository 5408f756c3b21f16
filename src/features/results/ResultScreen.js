import { getDrillResults } from 'arcbook-functions/domain/drillResults.js';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { Button } from '../../components/Button.js';
import { FewShotsNote } from '../../components/FewShotsNote.js';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen.js';
import { Section } from '../../components/Section.js';
import { StackScreen } from '../../components/StackScreen.js';
import { combineStatuses } from '../../hooks/useLiveRecords.js';
import { useAssignment } from '../schedule/useAssignment.js';
import { DrillResultCard } from './components/DrillResultCard.js';
import { ResultSummary } from './components/ResultSummary.js';

export function ResultScreen({ navigation, route }) {
  const { assignmentId, playerId } = route.params;
  const { status, assignment, targetsStatus, targets } = useAssignment(assignmentId);
  const target = targets.find((candidate) => candidate.playerId === playerId);
  if (!assignment || !target) {
    return <QueryFallbackScreen title="Result" status={combineStatuses(status, targetsStatus)} />;
  }

  const drillResults = getDrillResults(assignment.drills, target.sets);
  const openPlayer = () =>
    navigation.navigate('PlayerDetail', { playerId }, { pop: true, merge: true });

  return (
    <StackScreen title={target.playerName} subtitle={assignment.name}>
      <ResultSummary assignment={assignment} target={target} />
      <Section title="Drills">
        {drillResults.map((drillResult, index) => (
          <DrillResultCard key={index} drillResult={drillResult} />
        ))}
        <FewShotsNote tallies={drillResults} />
      </Section>
      <Button label="Player stats" variant="secondary" icon={ChartLine} onPress={openPlayer} />
    </StackScreen>
  );
}
