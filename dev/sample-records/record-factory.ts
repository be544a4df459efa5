import type { Favorite, Highlight, HighlightColor, Note } from '@/data/annotations/annotation';
import { getDevotionalDay } from '@/data/devotionals/devotional-day';
import type { HistoryItem } from '@/data/history/history-item';
import type { JournalEntry } from '@/data/journal/journal-entry';
import type { Plan, PlanWithDays } from '@/data/plans/plan';
import { applyReadFlags } from '@/data/plans/plan-progress';
import { buildPlanDays } from '@/data/plans/plan-schedule';
import { planTemplates } from '@/data/plans/plan-templates';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { i18n } from '@/i18n/i18n';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { combineDateAndTime } from '@/lib/dates/time-of-day';
import type { Timestamp } from '@/lib/dates/timestamp';
import type { VerseRange } from '@/lib/scripture/reference';

/** Creates records that are `ageDays` older than `today`. */
export class RecordFactory {
  constructor(
    private readonly today: CalendarDate,
    private readonly createId: () => string
  ) {}

  getTimestamp(ageDays: number): Timestamp {
    return combineDateAndTime(addCalendarDays(this.today, -ageDays), '06:30').toISOString();
  }

  createJournalEntry(ageDays: number, text: string, favourite = false): JournalEntry {
    const date = addCalendarDays(this.today, -ageDays);
    const updatedAt = this.getTimestamp(ageDays);
    const day = getDevotionalDay(date);
    return { id: this.createId(), day, date, text, favourite, completedAt: updatedAt, updatedAt };
  }

  createHighlight(ageDays: number, range: VerseRange, color: HighlightColor): Highlight {
    return { id: this.createId(), ...range, color, updatedAt: this.getTimestamp(ageDays) };
  }

  createNote(ageDays: number, range: VerseRange, text: string): Note {
    return { id: this.createId(), ...range, text, updatedAt: this.getTimestamp(ageDays) };
  }

  createFavorite(ageDays: number, range: VerseRange, daysUntilReview: number): Favorite {
    return {
      id: this.createId(),
      ...range,
      createdAt: this.getTimestamp(ageDays),
      memory: true,
      memoryBox: 2,
      nextReview: addCalendarDays(this.today, daysUntilReview),
    };
  }

  createPrayer(ageDays: number, title: string, detail: string): PrayerItem {
    const createdAt = this.getTimestamp(ageDays);
    return { id: this.createId(), title, detail, status: 'praying', createdAt, answeredAt: null };
  }

  createHistoryItem(ageDays: number, { book, chapter }: VerseRange): HistoryItem {
    return { id: this.createId(), book, chapter, openedAt: this.getTimestamp(ageDays) };
  }

  createPlan(
    ageDays: number,
    templateId: keyof typeof planTemplates,
    readDayCount: number
  ): PlanWithDays {
    const { segments, days } = planTemplates[templateId];
    const plan: Plan = {
      id: this.createId(),
      name: i18n.t(`plans:templates.${templateId}.name`),
      templateId,
      segments,
      startDate: addCalendarDays(this.today, -ageDays),
      days,
      reminderTime: null,
      status: readDayCount === days ? 'archived' : 'active',
      updatedAt: this.getTimestamp(ageDays),
    };
    return {
      plan,
      days: buildPlanDays(plan).map((day) => {
        const readFlags = day.passages.map(() => day.index < readDayCount);
        return applyReadFlags(day, readFlags, this.getTimestamp(ageDays - day.index));
      }),
    };
  }
}
