/** Finishes onboarding on empty storage with the Ohuhu Honolulu set of 120. */
export async function onboardWithOhuhuSet(app) {
  await app.openRoute(undefined, { hasSampleData: false });
  await app.pressControl('Choose my markers');
  await app.pressControl('Ohuhu');
  await app.pressControl('120 Colors', 'switch');
  await app.pressControl('Done · 120 owned');
  await app.pressControl('Finish with 120 markers');
}
