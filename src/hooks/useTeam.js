import { createContext, useContext } from 'react';

/** The open team: {teamId, team, isHeadCoach}. */
export const CurrentTeamContext = createContext(null);

export function useTeam() {
  return useContext(CurrentTeamContext);
}
