declare const stopStandIns: () => Promise<unknown>;

export default async function tearDown() {
  await stopStandIns();
}
