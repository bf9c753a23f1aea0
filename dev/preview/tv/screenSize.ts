/** The coordinate system of the TV's picture. One unit is one count of pointer movement. */
export const SCREEN_WIDTH = 960;
export const SCREEN_HEIGHT = 540;
