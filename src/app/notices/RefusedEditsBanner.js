import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Sheet } from '../../components/Sheet.js';
import { Body, CardTitle } from '../../components/Text.js';
import { TextLink } from '../../components/TextLink.js';
import { useSession } from '../../hooks/useSession.js';
import { formatCount } from '../../lib/formatText.js';

function RefusedEditCard({ entry: { edit, label, refusal } }) {
  const { outbox } = useSession().sync;
  const typedText = edit.payload.fields?.notes || edit.payload.fields?.description;

  return (
    <Card paddingBottom="$1">
      <CardTitle isProportional>{`${label.action} “${label.name}”`}</CardTitle>
      <Body isProportional tone="danger">
        {refusal}
      </Body>
      {typedText ? (
        <Body isProportional tone="secondary" style={{ userSelect: 'text' }}>
          {typedText}
        </Body>
      ) : null}
      <TextLink label="Dismiss" alignSelf="flex-end" onPress={() => outbox.removeEntry(edit.id)} />
    </Card>
  );
}

export function RefusedEditsBanner({ entries }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={`${formatCount(entries.length, 'change')} not saved`}
        actionLabel="Review"
        onAction={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Changes not saved" onClose={() => setIsOpen(false)}>
        {entries.map((entry) => (
          <RefusedEditCard key={entry.edit.id} entry={entry} />
        ))}
      </Sheet>
    </>
  );
}
