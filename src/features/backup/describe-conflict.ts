import { maxMemoryBox } from '@/data/annotations/annotation';
import type { Favorite, Highlight } from '@/data/annotations/annotation';
import type { Conflict } from '@/data/backup/merge/conflict';
import type { PlanWithDays } from '@/data/plans/plan';
import { isDayDone } from '@/data/plans/plan-progress';
import { getDateSpan } from '@/data/plans/plan-schedule';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/languages';
import { createReferenceFormatter } from '@/i18n/reference-formatter';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatCalendarDate } from '@/lib/dates/format-date';
import { toTimeOfDay } from '@/lib/dates/time-of-day';
import { getTimestampDate } from '@/lib/dates/timestamp';
import type { Timestamp } from '@/lib/dates/timestamp';
import type { Script } from '@/lib/scripture/script';

import { describePreference, getPreferenceTitle } from './describe-preference';

export interface VersionDescription {
  text: string;
  updateTime?: string;
}

interface ConflictDescription {
  title: string;
  local: VersionDescription;
  backup: VersionDescription;
}

function formatTimestamp(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return `${toCalendarDate(date)} ${toTimeOfDay(date)}`;
}

function joinLines(...lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function describeText({
  text,
  updatedAt,
}: {
  text: string;
  updatedAt: Timestamp;
}): VersionDescription {
  return { text, updateTime: formatTimestamp(updatedAt) };
}

function describeFavorite({ memory, memoryBox }: Favorite): VersionDescription {
  const progress = i18n.t('memory:level', { box: memoryBox, maxBox: maxMemoryBox });
  return { text: joinLines(progress, !memory && i18n.t('backup:versions.notInDeck')) };
}

function describePrayer({ title, detail, status, answeredAt }: PrayerItem): VersionDescription {
  const answeredDate = answeredAt && getTimestampDate(answeredAt);
  return { text: joinLines(title, detail, i18n.t(`prayers:statuses.${status}`), answeredDate) };
}

function describePlan({ plan, days }: PlanWithDays): VersionDescription {
  const { startDate, endDate } = getDateSpan(days);
  const text = joinLines(
    plan.name,
    i18n.t('backup:versions.planProgress', {
      doneDayCount: days.filter(isDayDone).length,
      dayCount: plan.days,
      passageCount: days.flatMap(({ readFlags }) => readFlags).filter(Boolean).length,
    }),
    `${startDate} – ${endDate}`,
    plan.reminderTime && i18n.t('backup:versions.planReminder', { time: plan.reminderTime }),
    plan.status === 'archived' && i18n.t('backup:versions.archived')
  );
  return describeText({ text, updatedAt: plan.updatedAt });
}

function describeVersions<Version>(
  title: string,
  { local, backup }: { local: Version; backup: Version },
  describeVersion: (version: Version) => VersionDescription
): ConflictDescription {
  return { title, local: describeVersion(local), backup: describeVersion(backup) };
}

export function describeConflict(
  conflict: Conflict,
  language: Language,
  script: Script
): ConflictDescription {
  const { formatRange } = createReferenceFormatter(language, script);
  const describeHighlight = (highlight: Highlight): string =>
    `${i18n.t(`notes:colors.${highlight.color}`)} · ${formatRange(highlight, 'short')}`;

  switch (conflict.type) {
    case 'journal':
      return describeVersions(
        formatCalendarDate(conflict.local.date, 'full', language),
        conflict,
        describeText
      );
    case 'notes':
      return describeVersions(formatRange(conflict.local), conflict, describeText);
    case 'highlights':
      return describeVersions(formatRange(conflict.range), conflict, (highlights) => ({
        text: joinLines(...highlights.map(describeHighlight)),
      }));
    case 'favorites':
      return describeVersions(formatRange(conflict.local), conflict, describeFavorite);
    case 'plans':
      return describeVersions(conflict.local.plan.name, conflict, describePlan);
    case 'prayers':
      return describeVersions(
        conflict.local.title.trim() || conflict.local.detail,
        conflict,
        describePrayer
      );
    case 'settings':
      return describeVersions(getPreferenceTitle(conflict.id), conflict, (settings) => ({
        text: describePreference(settings, conflict.id),
      }));
  }
}
