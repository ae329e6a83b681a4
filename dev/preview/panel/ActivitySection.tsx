import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {FakeDevice} from '../../fakes/fakeDeviceState';
import {Entry, EntryList, Section} from './Section';

function renderNewestFirst(label: string, texts: string[]): ReactElement[] {
  return texts.map((text, index) => <Entry key={index} label={label} text={text} />).reverse();
}

export function ActivitySection({device}: {device: FakeDevice}): ReactElement {
  const {dialedNumbers, clipboardText, sharedTexts, openedUrls, calendarEvents, reportedErrors} =
    useStore(device);
  return (
    <Section title="Activity">
      <EntryList emptyText="What the app dials, copies, shares and puts in the calendar appears here.">
        {renderNewestFirst('Dialled', dialedNumbers)}
        {clipboardText !== '' && <Entry label="Copied" text={clipboardText} />}
        {renderNewestFirst('Shared', sharedTexts)}
        {renderNewestFirst('Opened', openedUrls)}
        {Object.entries(calendarEvents).map(([id, {title, startsAt}]) => (
          <Entry key={id} label="Calendar event" time={startsAt} text={title} />
        ))}
        {renderNewestFirst('Crash report', reportedErrors)}
      </EntryList>
    </Section>
  );
}
