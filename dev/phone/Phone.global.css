/*
 * Android's slider keeps a horizontal drag to itself. Without this rule Chromium also pans for it, after which
 * it can count a lifted touch as held, and every slider then ignores touches.
 */
[role='slider'] {
  touch-action: pan-y;
}
