declare const stopStandIn: () => Promise<void>;

export default async function tearDown() {
  await stopStandIn();
}
