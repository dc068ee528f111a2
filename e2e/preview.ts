import type { Page } from '@playwright/test';
import type { StartScenario } from '../dev/browser/startup';

const FIRST_LOAD_TIMEOUT_MS = 180_000;

type Name = string | RegExp;

/** Drives the app inside the preview's phone frame, and the panel beside it. */
export class Preview {
  constructor(readonly page: Page) {}

  get phone() {
    return this.page.getByTestId('phone');
  }

  get panel() {
    return this.page.getByTestId('panel');
  }

  async launchApp(scenario: StartScenario) {
    await this.page.goto(`/?start=${scenario}`, { timeout: FIRST_LOAD_TIMEOUT_MS });
    await this.phone.waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
  }

  /** Opens the Patients tab of a new install. */
  async openApp(scenario: 'empty' | 'sample' = 'sample') {
    await this.launchApp(scenario);
    await this.pressButton('I understand');
    await this.getText(/^No patients yet$|^\d+ active$/).waitFor();
  }

  /** Screens below the top one stay in the page, so only visible text counts. */
  getText(text: Name) {
    return this.phone.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  pressButton(name: Name) {
    return this.getControl('button', name).first().click();
  }

  openTab(name: string) {
    return this.getControl('tab', name).click();
  }

  openPatient(fullName: string) {
    return this.pressButton(new RegExp(`^${fullName}`));
  }

  fillField(label: Name, text: string) {
    return this.phone.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(controlName: Name, value: string) {
    await this.pressButton(controlName);
    await this.fillField(/^Picked (date|time)$/, value);
    await this.phone.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  }

  pressPanelButton(name: string) {
    return this.panel.getByRole('button', { name }).click();
  }

  setPanelCheckbox(label: string, isChecked: boolean) {
    return this.panel.getByLabel(label, { exact: true }).setChecked(isChecked);
  }

  async selectPanelOption(label: string, option: string) {
    await this.panel.getByLabel(label, { exact: true }).selectOption(option);
  }
}
