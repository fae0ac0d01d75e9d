// Six-a-side, the smallest format that clubs play.
export const MIN_SIDE_PLAYER_COUNT = 6;
export const FULL_SIDE_PLAYER_COUNT = 11;
