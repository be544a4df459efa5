/** Hours ahead of UTC in January and July 2027. */
export const timeZoneOffsets: Record<string, [january: number, july: number]> = {
  'Pacific/Honolulu': [-10, -10],
  'Asia/Shanghai': [8, 8],
  'Pacific/Kiritimati': [14, 14],
  // Daylight saving starts and ends at midnight.
  'America/Santiago': [-3, -4],
};
