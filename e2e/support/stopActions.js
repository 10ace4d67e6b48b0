// Steps on Stops and Stop Detail. `phone` comes from the `openPhone` fixture.

export function openStop(phone, sequence) {
  const name = new RegExp(`^Stop ${sequence},`);
  return phone.tap(phone.page.getByRole('button', { name }));
}

/** `lineName` is the start of the line's label, such as "Cassette A". */
export function markLineDone(phone, lineName) {
  return phone.tap(phone.page.getByRole('checkbox', { name: lineName }));
}

export async function skipStop(phone, reason) {
  await phone.tapButton('Skip');
  await phone.tap(phone.page.getByRole('radio', { name: reason }));
  await phone.tapButton('Skip stop');
}
