import { cameraDenied, expect, expectAccessible, test } from '../support/fixtures';
import { button, desktop, enterAmount } from '../till/till';

test.use({ ...desktop, ...cameraDenied });

const framed = (page, title) => page.frameLocator(`iframe[title=${title}]`);
const sticker = (page, kind) => page.getByRole('listitem').filter({ hasText: kind });

async function useDemoMember(page) {
  await page.goto('/');
  await button(page, 'Use a demo member').click();
  const app = framed(page, 'App');
  await expect(app.getByTestId('balance')).toHaveText('¥10,000');
  return app;
}

test('a newcomer with no camera follows the page to a completed payment', async ({
  page,
  sandbox,
}) => {
  await page.goto('/');
  const app = framed(page, 'App');
  const fill = async (fields) => {
    for (const [label, value] of Object.entries(fields)) {
      await app.getByLabel(label, { exact: true }).fill(value);
    }
  };

  await test.step('sign up', async () => {
    await app.getByRole('checkbox', { name: 'I agree' }).click();
    await app.getByTestId('terms').press('End');
    await button(app, 'Continue').click();
    await fill({ 'Mobile number': '090-1234-5678' });
    await button(app, 'Send code').click();
    const inbox = page.getByRole('log', { name: 'Inbox' });
    await expect(inbox).toContainText('090-1234-5678');
    await fill({
      'One-time code': await inbox
        .getByText(/^\d{6}$/)
        .first()
        .innerText(),
    });
    await button(app, 'Continue').click();
  });

  await test.step('be rejected, then approved', async () => {
    const submitWithPhoto = async () => {
      await button(page, 'Show a sample ID to the camera').click();
      await button(app, 'Photograph your ID').click();
      await button(app, 'Take photo').click();
      await button(app, 'Submit').click();
      await expect(page.getByRole('log', { name: 'Waiting for review' })).toContainText(
        '山田 花子',
      );
    };
    await fill({
      'Full name': '山田 花子',
      'Kana name': 'ヤマダ ハナコ',
      'Birth date': '19520409',
    });
    await fill({ PIN: '246813', 'PIN again': '246813' });
    await submitWithPhoto();
    await expectAccessible(page);
    await button(page, 'Reject').click();
    await expect(app.getByText('too blurred')).toBeVisible();
    await button(app, 'Resubmit').click();
    await submitWithPhoto();
    await button(page, 'Approve').click();
  });

  await test.step('link a bank that holds, then accepts, and charge', async () => {
    await page.getByRole('radio', { name: 'Holds', checked: false }).click();
    await expect(page.getByText('The bank stays silent')).toBeVisible();
    await app.getByRole('radiogroup', { name: 'Institution' }).getByRole('radio').first().click();
    await fill({ 'Branch code': '123', 'Account number': '7654321' });
    await button(app, 'Link this account').click();
    await expect(app.getByText('Waiting for your bank')).toBeVisible();
    await page.getByRole('radio', { name: 'Accepts' }).click();

    await button(app, 'Charge').click();
    await app.getByRole('button', { name: '3,000' }).click();
    await button(app, 'Confirm').click();
    await expect(app.getByText('Charge complete')).toBeVisible();
    await button(app, 'Done').click();
  });

  await test.step('pay a sticker', async () => {
    await button(app, 'Pay').click();
    await button(sticker(page, 'Own sticker').first(), 'Show to camera').click();
    await fill({ Amount: '1200' });
    await button(app, 'Confirm payment').click();
    await button(app, 'Pay ¥1,200').click();
    await expect(app.getByTestId('paid-amount')).toHaveText('¥1,200');
    await button(app, 'Done').click();
    await expect(app.getByTestId('balance')).toHaveText('¥1,800');
  });

  expect(await sandbox.audit()).toEqual({ ok: true, problems: [] });
});

test('the sample stickers do what their labels say', async ({ page }) => {
  const app = await useDemoMember(page);
  await button(app, 'Pay').click();

  await button(sticker(page, 'Not accepting'), 'Show to camera').click();
  await expect(app.getByText("This store currently doesn't accept the app")).toBeVisible();

  const fixed = sticker(page, 'fixed');
  const [yen] = /¥[\d,]+/.exec(await fixed.getByText('fixed').innerText());
  await button(fixed, 'Show to camera').click();
  await expect(app.getByText('The store has set this amount')).toBeVisible();
  await expect(app.getByText(yen, { exact: true })).toBeVisible();
  await expect(button(page, 'Stop showing')).toHaveCount(0);
});

test("the framed till reads the code off the phone's screen", async ({ page }) => {
  const app = await useDemoMember(page);
  await button(app, 'Pay').click();
  await app.getByRole('tab', { name: 'Present' }).click();
  await button(page, 'Open the till').click();
  await page.getByLabel('Store', { exact: true }).selectOption({ index: 1 });
  const storeName = await page.getByRole('option').nth(1).innerText();

  const till = framed(page, 'Till');
  await expect(till.getByRole('banner')).toContainText(storeName);
  await enterAmount(till, 850);
  await expect(till.getByRole('alert')).toHaveText(/Payment complete¥850/);
  await expect(app.getByTestId('paid-amount')).toHaveText('¥850');
  await expectAccessible(page);
});

test('demo members can take turns in the app, across a reload', async ({ page }) => {
  const app = await useDemoMember(page);
  await button(page, 'Add another demo member').click();
  await expect(button(page, 'Switch to')).toHaveCount(2);
  await page.reload();

  for (const turn of [0, 1, 0]) {
    const shown = await page
      .getByText(/^Member number/)
      .nth(turn)
      .innerText();
    await Promise.all([
      page.waitForEvent('frameattached'),
      button(page, 'Switch to').nth(turn).click(),
    ]);
    await button(app, 'Receive').click();
    await expect(app.getByText(RegExp(shown.slice(-8).replace(/\d{4}/, '$&\\s?')))).toBeVisible();
  }
});

test("the clock moves the town's day", async ({ page }) => {
  await page.goto('/');
  const clock = page.getByText(/^\w{3} \d+, \d{4} \d+:\d\d$/);
  const before = Date.parse(`${await clock.innerText()} UTC`);
  await button(page, '+30 days').click();
  await expect
    .poll(async () => Math.round((Date.parse(`${await clock.innerText()} UTC`) - before) / 864e5))
    .toBe(30);
});

test.describe('on a computer with a camera', () => {
  test.use({ permissions: ['camera'] });

  test('the app scans with it while nothing is held up', async ({
    page,
    sandbox,
    showToCamera,
  }) => {
    const store = await sandbox.store();
    showToCamera(store.storeCode);
    const app = await useDemoMember(page);
    await button(app, 'Pay').click();
    await expect(app.getByText(store.name)).toBeVisible();
  });
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 390, height: 844 } });

  test('the app and the guide take turns, and the app keeps its place', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await expectAccessible(page);
    await button(page, 'デモ会員で始める').click();
    const app = framed(page, 'アプリ');
    await button(app, '支払う').click();

    await page.getByRole('tab', { name: 'ガイド' }).click();
    await button(sticker(page, '専用ステッカー').first(), 'カメラに見せる').click();
    await expect(app.getByRole('textbox', { name: '金額' })).toBeVisible();
  });
});
