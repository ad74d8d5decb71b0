import { createPlan } from '@route-optimizer/core/planning';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderInApp } from '@test/render';
import { editContext, loadPlan, savePlans } from '@/entities/route';
import { getVehicle, loadVehicles } from '@/entities/vehicle';
import { VehicleEditorPage } from './VehicleEditorPage';

beforeEach(() => loadVehicles());

async function savedRoute(vehicleProfileId, status) {
  const plan = createPlan(
    { name: 'Run', date: '2027-03-01', departTime: '08:00', vehicleProfileId },
    editContext()
  );
  await savePlans(({ put }) =>
    put({ ...plan, route: { ...plan.route, status } })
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
  return plans.map(({ route }) => route.status);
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
