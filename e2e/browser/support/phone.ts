import type { Schedule } from '@dock-scheduling/domain';
import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';

import { PASSWORD, type StandIn } from '../../support/stand-in';

/** The app in one browser, worked as a user would. */
export class Phone {
  private apiReachable = true;
  private socketReachable = true;
  private readonly sockets = new Set<WebSocketRoute>();

  private constructor(
    readonly page: Page,
    private readonly standIn: StandIn,
  ) {}

  static async attach(page: Page, standIn: StandIn): Promise<Phone> {
    const phone = new Phone(page, standIn);
    // A phone has its app's files with or without a signal, so only the API is ever cut off.
    await page.route(
      ({ origin, pathname }) => origin === standIn.url && pathname !== '/' && !/\.\w+$/.test(pathname),
      (route) => (phone.apiReachable ? route.fallback() : route.abort('internetdisconnected')),
    );
    await page.routeWebSocket(`${standIn.url.replace('http', 'ws')}/live`, async (socket) => {
      if (!phone.socketReachable) return socket.close();
      phone.sockets.add(socket).add(socket.connectToServer());
    });
    return phone;
  }

  async cutSocket(): Promise<void> {
    this.socketReachable = false;
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
  }

  async goOffline(): Promise<void> {
    this.apiReachable = false;
    await this.cutSocket();
    await this.page.evaluate("window.dispatchEvent(new Event('offline'))");
  }

  /** A socket that connects makes the app read everything once more, at a moment that a test cannot foresee. */
  async goOnline({ withSocket = true } = {}): Promise<void> {
    this.apiReachable = true;
    this.socketReachable = withSocket;
    await this.page.evaluate("window.dispatchEvent(new Event('online'))");
  }

  /** Starts the app, or restarts it with what it has stored. */
  async launch(): Promise<void> {
    await this.page.goto(this.standIn.url);
  }

  async submitSignIn(email: string, password = PASSWORD): Promise<void> {
    if (this.page.url() === 'about:blank') await this.launch();
    await this.field('Company e-mail').fill(email);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  /** Ends on the loaded Panel. */
  async signIn(email: string): Promise<void> {
    await this.submitSignIn(email);
    await expect(this.button(/^Location: /)).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Text that is on screen. Screens further back in the stack stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get sheet(): Locator {
    return this.page.getByRole('dialog');
  }

  get loading(): Locator {
    return this.page.getByRole('progressbar', { name: 'Loading' });
  }

  get toast(): Locator {
    return this.page.getByTestId('toast');
  }

  get offlineBanner(): Locator {
    return this.page.getByTestId('offline-banner').filter({ visible: true });
  }

  /** The status on Schedule Detail. */
  get status(): Locator {
    return this.page.getByTestId('detail-status');
  }

  row({ id }: Pick<Schedule, 'id'>): Locator {
    return this.page.getByTestId(`schedule-row-${id}`).filter({ visible: true });
  }

  /** A choice in a sheet, a segment or a filter, by how its name starts. */
  option(name: string): Locator {
    return this.page.getByRole('radio', { name: new RegExp(`^${name}`) });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.button(name).click();
  }

  /** Just after connecting, the app reads again by itself, and so may take the button away first. */
  async retry(name: string, outcome: Locator): Promise<void> {
    await expect(async () => {
      if (!(await outcome.isVisible())) await this.button(name).click({ timeout: 2000 });
      await expect(outcome).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async open(schedule: Pick<Schedule, 'id'>): Promise<void> {
    await this.row(schedule).click();
    await expect(this.status).toBeVisible();
  }

  async recordStep(label: string): Promise<void> {
    await this.tap(label);
    await this.tap('Confirm');
    await expect(this.sheet).toBeHidden();
  }

  async assignBay(code: string): Promise<void> {
    await this.tap('Assign dock/parking');
    await this.option(code).click();
    await expect(this.sheet).toBeHidden();
  }

  /** Waits until a sheet has come to rest and takes taps. */
  async settle(): Promise<void> {
    await expect(this.page.getByTestId('tap-shield')).toHaveCount(0);
  }
}
