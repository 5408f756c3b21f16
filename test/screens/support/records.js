import { waitFor } from '@testing-library/react-native';
import { findRecords } from '../../support/fixtures/records.js';

/** Waits until the server's `collection` holds exactly one record of `team`, with `expectedFields`. */
export function expectTeamRecord(team, collection, expectedFields) {
  return waitFor(async () => {
    expect(await findRecords(collection, { teamId: team.id })).toMatchObject([expectedFields]);
  });
}
