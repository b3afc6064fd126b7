import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getHours } from 'date-fns/getHours';
import { startOfDay } from 'date-fns/startOfDay';

// Days and hours are in the phone's time zone.

const DAY_PARTS = [
  { name: 'Early morning', startHour: 0, endHour: 5 },
  { name: 'Morning', startHour: 5, endHour: 12 },
  { name: 'Afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', startHour: 17, endHour: 24 },
];

export interface SlotDay {
  date: Date;
  slots: string[];
}

interface SlotGroup {
  name: string;
  slots: string[];
}

/** Returns every day from the first to the last of the sorted `slots`, including days without a slot. */
export function groupSlotsByDay(slots: string[]): SlotDay[] {
  const start = slots[0];
  const end = slots.at(-1);
  if (!start || !end) return [];

  const days = eachDayOfInterval({ start, end }).map((date): SlotDay => ({ date, slots: [] }));
  const daysByStartMs = new Map(days.map((day) => [day.date.getTime(), day]));
  for (const slot of slots) daysByStartMs.get(startOfDay(slot).getTime())?.slots.push(slot);
  return days;
}

/** Returns the parts of one day that have a slot. */
export function groupSlotsByDayPart(slots: string[]): SlotGroup[] {
  return DAY_PARTS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter((slot) => getHours(slot) >= startHour && getHours(slot) < endHour),
  })).filter((group) => group.slots.length > 0);
}
