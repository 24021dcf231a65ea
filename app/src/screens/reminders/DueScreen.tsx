import { formatDate } from '@hvac/core/dates/dates';
import type { Period } from '@hvac/core/reminders/periods';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { FetchingNotice, useFetchedPercent } from '../../components/FetchingNotice';
import { Section, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useNav, useParams } from '../../navigation/useNav';
import { canNotify } from '../../platform/notifications';
import { useStanding } from '../../store/client';
import { ownScope, useDueList, type Units } from '../../store/reminders/due';
import { saveDueList } from '../../store/reminders/dueFiles';
import { useToday } from '../../store/today';
import { DueActions } from './DueActions';
import { PERIOD_LOOKS } from './periodLooks';
import { PeriodTiles } from './PeriodTiles';
import { ReminderNotice } from './ReminderNotice';
import { SiteCard } from './SiteCard';
import { WorkloadChart } from './WorkloadChart';

const SITES_A_PAGE = 12;
const SCOPES = [
  { value: false, label: 'My units' },
  { value: true, label: 'Whole company' },
];

export default function DueScreen(): ReactElement {
  const nav = useNav();
  const today = useToday();
  const { role } = useStanding();
  const { date = '' } = useParams('Due') ?? {};
  const [remindedOn, setRemindedOn] = useState(date.length === 10 && Date.parse(date) ? date : null);
  const [period, setPeriod] = useState<Period | null>(null);
  const [everyone, setEveryone] = useState(false);
  const [sites, setSites] = useState(SITES_A_PAGE);
  const [opened, setOpened] = useState<Units | null>(null);
  const filter = { scope: everyone ? null : ownScope(), period, remindedOn };
  const live = useDueList(filter, today, sites);

  function show(next: Period | null): void {
    setPeriod(next);
    setRemindedOn(null);
    setSites(SITES_A_PAGE);
  }

  const isWhole = useFetchedPercent() === null;
  const showAll = { label: 'Show everything due', onPress: () => show(null) };
  const empty =
    period || remindedOn ? (
      <EmptyState icon="event-available" title="Nothing here" message="No unit is due then." action={showAll} />
    ) : (
      <EmptyState
        icon="event-repeat"
        title="Nothing due yet"
        message="Each certificate you issue adds its unit's next service here. Dates you already have can be imported."
        action={{ label: 'Import from a spreadsheet', onPress: () => nav.go('ImportCustomers') }}
      />
    );
  const exportButton = <IconButton icon="download" label="Export as CSV" onPress={() => saveDueList(filter)} />;

  return (
    <Screen title="Due" scroll={false} actions={live.data?.groups.length ? exportButton : null}>
      <Loaded live={live}>
        {({ counts, months, groups }) => (
          <List
            data={groups}
            initialNumToRender={2}
            keyExtractor={(group) => group.key}
            onEndReached={() => groups.length === sites && setSites(sites + SITES_A_PAGE)}
            ListEmptyComponent={isWhole ? empty : null}
            ListHeaderComponent={
              <Stack style={{ gap: 12 }}>
                <FetchingNotice>This list is incomplete until they are all here.</FetchingNotice>
                <ReminderNotice />
                {role === 'engineer' && (
                  <Segmented label="Whose units" options={SCOPES} value={everyone} onChange={setEveryone} />
                )}
                {remindedOn ? (
                  <Notice action={showAll}>{`Units from the reminder of ${formatDate(remindedOn)}.`}</Notice>
                ) : (
                  Object.values(counts).some(Boolean) && (
                    <>
                      <WorkloadChart months={months} />
                      <PeriodTiles counts={counts} chosen={period} onChoose={show} />
                    </>
                  )
                )}
                {!canNotify && (
                  <Notice
                    tone="neutral"
                    action={{ label: 'Add the dates to your calendar', onPress: () => nav.go('CalendarConnection') }}
                  >
                    A closed browser cannot remind you.
                  </Notice>
                )}
              </Stack>
            }
            renderItem={({ item, index }) => {
              const card = <SiteCard group={item} today={today} onOpen={setOpened} />;
              if (groups[index - 1]?.period === item.period) return card;
              const { label, span } = PERIOD_LOOKS[item.period];
              return (
                <Section title={label} aside={<Text variant="small">{span}</Text>}>
                  {card}
                </Section>
              );
            }}
          />
        )}
      </Loaded>
      {opened && <DueActions units={opened} today={today} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
