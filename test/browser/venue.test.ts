import { expect, shown, test } from '../support/browserTest';
import { chooseDrawings } from '../support/chooseFile';
import { pavilion, rect } from '../support/drawings';
import { starVenue } from '../support/starVenue';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const drawn = (page, label) => page.frameLocator('iframe').getByText(label).filter({ visible: true }).first();

test('staff publish a venue of their own with 1,000 booths, and phones keep it', async ({
  congress: { make },
  open,
}) => {
  const wing = await make.hall('east-wing');
  const firm = await make.exhibitor({ name: 'Tern Splints', booths: [{ code: 'h25', hallId: wing.id }] });
  await make.hall('Plenary');
  const staff = await open(await make.delegate({ isStaff: true }), 'staff/floor-plan');
  const delegate = await open(await make.delegate(), `exhibitors/${firm.id}`, { serviceWorkers: 'allow' });

  await test.step('the bundled plan is provisional, and lacks the booth', async () => {
    await expect(shown(staff, 'The floor plan is provisional')).toBeVisible();
    await expect(shown(staff, '3 are not on the floor plan')).toBeVisible();
    await expect(shown(delegate, 'Not on the floor plan')).toBeVisible();
  });

  await test.step('a faulty drawing is refused with the name of its shape', async () => {
    await chooseDrawings(staff, [pavilion({ Booths: rect('&lt;Z9>', 30, 1, 4, 4) })]);
    await expect(shown(staff, '“<Z9>” cannot be reached from the entrance.')).toBeVisible();
  });

  await test.step('a good one is shown in 3D, and published', async () => {
    await chooseDrawings(staff, starVenue());
    await expect(drawn(staff, 'Wing')).toBeVisible();
    await expect(shown(staff, '1,000')).toBeVisible();
    await expect(shown(staff, '1 hall, stage or booth is not on this plan')).toBeVisible();
    await press(staff, 'Publish');
    await press(staff, 'Publish to everyone');
    await expect(shown(staff, 'Your own plan is published')).toBeVisible();
  });

  await test.step('staff link the hall that has no shape of its name', async () => {
    await shown(staff, '1 is not on the floor plan').click();
    await staff.getByRole('button', { name: /^Plenary/ }).click();
    await staff.getByRole('radio', { name: /Crescent Room/ }).click();
    await expect(shown(staff, 'All are on the floor plan')).toBeVisible();
  });

  await test.step('a delegate finds the booth, also after a start offline', async () => {
    await expect(shown(delegate, 'east-wing · Ground floor')).toBeVisible();
    await delegate.waitForFunction(() => navigator.serviceWorker.controller);
    await delegate.context().setOffline(true);
    await delegate.reload();
    await press(delegate, 'Show booth');
    await expect(drawn(delegate, 'Tern Splints')).toBeVisible();
    await expect(shown(delegate, /from South gate/)).toBeVisible();
  });
});
