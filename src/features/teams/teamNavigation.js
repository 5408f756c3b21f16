/** Both replace the whole stack, so no screen of the previous team stays mounted. */

export function openTeam(navigation, teamId) {
  navigation.reset({
    index: 1,
    routes: [{ name: 'TeamPicker' }, { name: 'Team', params: { teamId } }],
  });
}

export function openTeamPicker(navigation, params) {
  navigation.reset({ index: 0, routes: [{ name: 'TeamPicker', params }] });
}
