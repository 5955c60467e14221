/** A department store in the seeded map, 240 m and two crossings from the preview's walker. */
export const DESTINATION = 'Stockmann';
