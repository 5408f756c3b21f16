import { Card } from '../../../components/Card.js';
import { FewShotsNote } from '../../../components/FewShotsNote.js';
import { Note } from '../../../components/Note.js';
import { Section } from '../../../components/Section.js';
import { CourtMap } from './CourtMap.js';
import { ZoneTable } from './ZoneTable.js';

export function ZoneSection({ zones, teamZones }) {
  return (
    <Section title="By zone">
      <Card paddingHorizontal={14}>
        <CourtMap zones={zones} />
        <ZoneTable zones={zones} teamZones={teamZones} />
        <Note>The total includes free throws.</Note>
        {teamZones ? null : <Note>The team’s figures for this time frame haven’t loaded yet.</Note>}
        <FewShotsNote tallies={[...Object.values(zones), ...Object.values(teamZones ?? {})]} />
      </Card>
    </Section>
  );
}
