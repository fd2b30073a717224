declare global {
  /** Moves the real clock's zone. */
  function setZone(zone: string): void;
}

export const ZONES = [
  'UTC',
  'America/New_York',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  // A half-hour offset.
  'Asia/Kolkata',
  // Its clocks change by half an hour.
  'Australia/Lord_Howe',
  // Its clocks change at midnight.
  'America/Santiago',
];

/** Declares the same tests once for each zone. */
export function inEveryZone(declare: () => void) {
  describe.each(ZONES)('in %s', (zone) => {
    beforeEach(() => setZone(zone));
    declare();
  });
}
