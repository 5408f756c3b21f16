import { isValidFrame } from 'arcbook-functions/domain/timeFrames.js';
import { memo, useState } from 'react';
import { XStack, YStack } from 'tamagui';
import { DateField } from '../../../components/DateField.js';
import { InlineError } from '../../../components/InlineError.js';
import { Segments } from '../../../components/Segments.js';
import { formatDayRange } from '../../../lib/formatDates.js';
import { toOptions } from '../../../lib/labels.js';
import { DEFAULT_FRAME, useFrameRange } from '../useFrameRange.js';

const FRAME_OPTIONS = toOptions({
  '7d': '7 days',
  '30d': '30 days',
  season: 'Season',
  custom: 'Custom',
});

/** A reversed pick stays in the fields, so that the coach can correct either end. */
function CustomRangeFields({ frame, onChange }) {
  const [reversedFrame, setReversedFrame] = useState(null);
  const shownFrame = reversedFrame ?? frame;

  function changeDays(days) {
    const nextFrame = { ...shownFrame, ...days };
    const isValid = isValidFrame(nextFrame);
    setReversedFrame(isValid ? null : nextFrame);
    if (isValid) onChange(nextFrame);
  }

  return (
    <>
      <XStack gap="$2">
        <DateField
          label="From"
          flex={1}
          value={shownFrame.firstDay}
          onChange={(firstDay) => changeDays({ firstDay })}
        />
        <DateField
          label="To"
          flex={1}
          value={shownFrame.lastDay}
          onChange={(lastDay) => changeDays({ lastDay })}
        />
      </XStack>
      <InlineError
        message={
          reversedFrame && `The start is after the end. Still showing ${formatDayRange(frame)}.`
        }
      />
    </>
  );
}

export const TimeFrameSelector = memo(function TimeFrameSelector({ frame, range, onChange }) {
  const defaultRange = useFrameRange(DEFAULT_FRAME);

  function selectKind(kind) {
    const { firstDay, lastDay } = range.firstDay ? range : defaultRange;
    onChange(kind === 'custom' ? { kind, firstDay, lastDay } : { kind });
  }

  return (
    <YStack gap="$3">
      <Segments
        label="Time frame"
        options={FRAME_OPTIONS}
        value={frame.kind}
        onChange={selectKind}
      />
      {frame.kind === 'custom' ? <CustomRangeFields frame={frame} onChange={onChange} /> : null}
    </YStack>
  );
});
