import { openPlayerSession } from '../../../dev/player/playerSession.js';
import { findRecords } from '../../support/fixtures/records.js';
import { getButton, getFieldGoalFigure, getRow } from '../support/locators.js';
import { createAssignedWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

/** Sends `score` for each of `drills` as the signed-in player, and returns the verdicts. */
async function sendResults({ player, assignment }, drills, score) {
  const session = await openPlayerSession(player);
  const results = drills.map(({ drillId, zone }) => ({
    assignmentId: assignment.id,
    drillId,
    zone,
    ...score,
  }));
  return Promise.all(results.map(session.sendResult)).finally(session.close);
}

test('acceptance 6: results complete the target, update Player Detail and notify', async ({
  page,
  team,
}) => {
  const { player, assignment } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `players/${player.id}`);
  await expect(getFieldGoalFigure(page)).toContainText('—');

  await sendResults({ player, assignment }, assignment.drills, { made: 14, attempted: 20 });

  await expect(getFieldGoalFigure(page)).toContainText('42/60');
  await expect(getFieldGoalFigure(page)).toContainText('70.0');
  await getButton(page, 'Back').tap();
  await expect(getRow(page, 'Maya Chen completed Morning shooting')).toContainText('42/60 · 70.0%');
  await getRow(page, 'assigned Morning shooting').tap();
  await expect(getButton(page, /^Maya Chen Completed/)).toBeVisible();
  await expect
    .poll(() => findRecords('feedEvents', { teamId: team.id, type: 'completed' }))
    .toMatchObject([
      { pushes: [{ coachId: team.head.id, title: 'Maya Chen completed Morning shooting' }] },
    ]);
});

test('acceptance 10: 12 made of 10 attempted is rejected and changes no figure', async ({
  page,
  team,
}) => {
  const { player, assignment } = await createAssignedWorkout(team);
  const [firstDrill, secondDrill] = assignment.drills;
  await sendResults({ player, assignment }, [firstDrill], { made: 14, attempted: 20 });
  await openTeamScreen(page, team, `players/${player.id}`);
  await expect(getFieldGoalFigure(page)).toContainText('14/20');

  const verdicts = await sendResults({ player, assignment }, [secondDrill], {
    made: 12,
    attempted: 10,
  });

  expect(verdicts).toEqual([expect.stringMatching(/^rejected: made/)]);
  await expect(getFieldGoalFigure(page)).toContainText('14/20');
  // A later valid result proves that the screen is current and still excludes the rejected one.
  await sendResults({ player, assignment }, [secondDrill], { made: 1, attempted: 1 });
  await expect(getFieldGoalFigure(page)).toContainText('15/21');
});
