import { BUILT_IN_VEHICLES, statusOf } from '@route-optimizer/core/model';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeAs } from '@test/plans';
import { renderInApp } from '@test/render';
import { editContext, loadPlan, savePlans } from '@/entities/route';
import { getSettings, saveSettings } from '@/entities/settings';
import { getVehicle, loadVehicles, storeVehicle } from '@/entities/vehicle';
import { VehicleEditorPage } from './VehicleEditorPage';

beforeEach(() => loadVehicles());

async function savedRoute(vehicleProfileId, status) {
  const plan = await storeAs(
    status,
    draftPlan({ vehicleProfileId, visits: [{}] }, editContext())
  );
  return plan.route.id;
}

async function statusesAfterTyping(field, text) {
  const ids = [
    await savedRoute('van', 'optimized'),
    await savedRoute('van', 'active'),
    await savedRoute('car', 'optimized'),
  ];
  const app = renderInApp(<VehicleEditorPage vehicleId="van" />);
  fireEvent.changeText(screen.getByTestId(`vehicle-editor-${field}`), text);
  fireEvent.press(screen.getByTestId('vehicle-editor-save'));
  await waitFor(() => expect(app.currentScreen().name).toBe('Tabs'));
  const plans = await Promise.all(ids.map(loadPlan));
  return plans.map(statusOf);
}

test('a new limit returns only this vehicle’s optimized routes to draft', async () => {
  expect(await statusesAfterTyping('height', '3,1')).toEqual([
    'draft',
    'active',
    'optimized',
  ]);
  expect(getVehicle('van').heightM).toBe(3.1);
});

test('a new name leaves every route as it is', async () => {
  expect(await statusesAfterTyping('name', 'Blue van')).toEqual([
    'optimized',
    'active',
    'optimized',
  ]);
  expect(getVehicle('van').name).toBe('Blue van');
});

async function pressDelete(id, status) {
  await savePlans(({ connection }) =>
    storeVehicle(connection, { ...BUILT_IN_VEHICLES.truck, id, name: 'Tipper' })
  );
  await loadVehicles();
  await saveSettings({ defaultVehicleId: id });
  const routeId = await savedRoute(id, status);
  const app = renderInApp(<VehicleEditorPage vehicleId={id} />);
  fireEvent.press(screen.getByTestId('vehicle-editor-delete'));
  await screen.findByTestId('prompt-confirm');
  return { app, routeId };
}

test('a deleted vehicle leaves its completed routes and the default to the built-in one of its type', async () => {
  const { app, routeId } = await pressDelete('old', 'completed');
  fireEvent.press(screen.getByTestId('prompt-confirm'));
  await waitFor(() => expect(app.currentScreen().name).toBe('Tabs'));
  expect(getVehicle('old')).toBeUndefined();
  expect(getSettings().defaultVehicleId).toBe('truck');
  expect((await loadPlan(routeId)).route.vehicleProfileId).toBe('truck');
});

test('a vehicle with a route still to drive is kept', async () => {
  await pressDelete('busy', 'draft');
  expect(screen.getByText('This vehicle is in use')).toBeTruthy();
  fireEvent.press(screen.getByTestId('prompt-confirm'));
  await waitFor(() => expect(screen.queryByTestId('prompt')).toBeNull());
  expect(getVehicle('busy').name).toBe('Tipper');
});

test('a built-in vehicle cannot be deleted', () => {
  renderInApp(<VehicleEditorPage vehicleId="van" />);
  expect(screen.queryByTestId('vehicle-editor-delete')).toBeNull();
});
