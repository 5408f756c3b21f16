import { getOutcome, isFinishedLate } from 'arcbook-functions/domain/statuses.js';
import { Chip } from './Chip.js';

const CHIPS = {
  scheduled: { label: 'Scheduled', tone: 'upcoming' },
  open: { label: 'Open', tone: 'progress' },
  closed: { label: 'Closed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'upcoming' },
  in_progress: { label: 'In progress', tone: 'progress' },
  completed: { label: 'Completed', tone: 'completed' },
  missed: { label: 'Missed', tone: 'missed' },
  finishedLate: { label: 'Missed, finished late', tone: 'missed' },
  excused: { label: 'Left roster', tone: 'neutral' },
};

export function AssignmentChip({ assignment }) {
  return <Chip {...CHIPS[assignment.status]} />;
}

function getTargetChip(assignment, target) {
  if (isFinishedLate(target)) return CHIPS.finishedLate;
  if (getOutcome(target)) return CHIPS[target.status];
  if (assignment.status === 'cancelled') return CHIPS.cancelled;
  return target.isExcused ? CHIPS.excused : CHIPS[target.status];
}

export function TargetChip({ assignment, target }) {
  return <Chip {...getTargetChip(assignment, target)} />;
}
