export const HELP_TEXT = `Stands in for the player app while \`npm run dev\` is running. It signs in as the player,
writes through the security rules and prints the server's verdict on each result:
accepted, duplicate, or rejected with the reason.

Usage: npm run player -- COMMAND

  list
      Lists every player's code, name and teams.

  list CODE
      Lists the player's assignments with their ids, earliest first.

  finish CODE MADE/ATTEMPTED [--assignment ID]
      Sends that score for each drill that has no result yet. The default assignment is the
      player's next unfinished one.

  send CODE [MADE/ATTEMPTED] [OVERRIDES]
      Sends one result: by default 14/20, recorded now, on the next drill of the next unfinished
      assignment. Overrides are sent unchecked. Write a negative number as --made=-1.
        --assignment ID  --drill ID     --player ID            --zone ZONE
        --made N         --attempted N  --is-three true|false  --recorded-at ISO_8601

  replay CODE FILE [--team ID]
      Sends each row of a JSON array, such as
        [{"zone": "wing3", "made": 4, "attempted": 9, "recordedAt": "2025-01-11T18:00:00Z"}]
      isThree and playerId are optional. Rows without assignmentId and drillId go to drills and
      assignments that are created for them on the player's team; --team chooses among several.
      A row with the zone and time of one that was replayed before is a duplicate.

The exit status is 0 once every result has a verdict, rejections included.`;
