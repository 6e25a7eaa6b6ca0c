import { ERRORS, SERVER_TIME_HEADER } from '@dock-scheduling/domain';
import type { Page, Route } from '@playwright/test';

import { START } from '../../support/stand-in';

/** One route of the API, which hangs or fails for as long as a test needs to see what the app does meanwhile. */
export class Endpoint {
  private mode: 'working' | 'hanging' | 'failing' = 'working';
  private readonly waiting: Route[] = [];

  static async intercept(page: Page, path: RegExp): Promise<Endpoint> {
    const endpoint = new Endpoint();
    await page.route(
      ({ pathname }) => path.test(pathname),
      (route) => endpoint.answer(route),
    );
    return endpoint;
  }

  hang(): void {
    this.mode = 'hanging';
  }

  fail(): Promise<void> {
    this.mode = 'failing';
    return this.answerWaiting();
  }

  restore(): Promise<void> {
    this.mode = 'working';
    return this.answerWaiting();
  }

  private async answerWaiting(): Promise<void> {
    await Promise.all(this.waiting.splice(0).map((route) => this.answer(route)));
  }

  private async answer(route: Route): Promise<void> {
    if (this.mode === 'working') return route.fallback();
    if (this.mode === 'hanging') return void this.waiting.push(route);
    const { status, message } = ERRORS.server_error;
    // Without the header, the app takes the reply for a captive portal's and goes offline.
    return route.fulfill({ status, headers: { [SERVER_TIME_HEADER]: START }, json: { code: 'server_error', message } });
  }
}
