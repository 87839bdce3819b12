/** Small, classic and current phones, with the safe areas that their systems keep. */
export const PHONES = [
  { width: 360, height: 640, top: 24, bottom: 48 },
  { width: 375, height: 667, top: 20, bottom: 0 },
  { width: 390, height: 844, top: 47, bottom: 34 },
];

/** Call it before the app opens. */
export async function holdPhone(page, { width, height, top, bottom }) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
}
