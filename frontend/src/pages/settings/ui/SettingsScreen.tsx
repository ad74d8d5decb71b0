import type { VehicleProfile } from '@route-optimizer/core/model';
import {
  type DeviceKind,
  navigationLinks,
} from '@route-optimizer/core/running';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Settings } from '@/entities/settings';
import { ChoiceField, type Choice } from '@/shared/ui/ChoiceField';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import type { ServerForm } from '../model/useServerForm';
import { vehicleSummary } from '../model/vehicleSummary';
import { ServerFields } from './ServerFields';
import { ServiceMinutesField } from './ServiceMinutesField';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

const CLOCKS = [
  { value: '24h', label: '24-hour' },
  { value: '12h', label: '12-hour' },
] as const;

const ANYWHERE = { lat: 0, lon: 0 };
const NAVIGATION_APPS: Choice<Settings['navApp']>[] = [
  { value: 'other', label: 'Ask each time' },
  ...navigationLinks(ANYWHERE, Platform.OS as DeviceKind).map(
    ({ app, name }) => ({ value: app, label: name })
  ),
];

const VEHICLE_ICONS = { car: Car, van: Van, truck: Truck };

interface SettingsScreenProps {
  settings: Settings;
  vehicles: VehicleProfile[];
  server: ServerForm;
  /** What can be done with the data on the device. */
  children?: ReactNode;
  onChange: (changes: Partial<Settings>) => void;
  /** Without an id, to add one. */
  onPressVehicle: (vehicleId?: string) => void;
}

function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" role="heading" className="mt-3">
      {children}
    </Text>
  );
}

export function SettingsScreen({
  settings,
  vehicles,
  server,
  children,
  onChange,
  onPressVehicle,
}: SettingsScreenProps): ReactElement {
  return (
    <Screen title="Settings" testID="settings">
      <ScreenScroll inTab>
        <ChoiceField
          label="Distance units"
          choices={UNITS}
          value={settings.units}
          onChange={(units) => onChange({ units })}
          testID="settings-units"
        />
        <ChoiceField
          label="Clock"
          choices={CLOCKS}
          value={settings.clock}
          onChange={(clock) => onChange({ clock })}
          testID="settings-clock"
        />
        <ChoiceField
          label="Default vehicle"
          choices={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.defaultVehicleId}
          onChange={(defaultVehicleId) => onChange({ defaultVehicleId })}
          testID="settings-default-vehicle"
        />
        <ServiceMinutesField
          minutes={settings.defaultServiceMin}
          onChange={(defaultServiceMin) => onChange({ defaultServiceMin })}
        />
        <ChoiceField
          label="Navigation app"
          choices={NAVIGATION_APPS}
          value={settings.navApp}
          onChange={(navApp) => onChange({ navApp })}
          testID="settings-nav-app"
        />
        <View className="gap-1">
          <Heading>Vehicles</Heading>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              icon={VEHICLE_ICONS[vehicle.type]}
              title={vehicle.name}
              detail={vehicleSummary(vehicle, settings.units)}
              onPress={() => onPressVehicle(vehicle.id)}
              testID={`settings-vehicle-${vehicle.id}`}
            />
          ))}
          <ListRow
            icon={Plus}
            title="Add vehicle"
            onPress={onPressVehicle}
            testID="settings-add-vehicle"
          />
        </View>
        <Heading>Server</Heading>
        <ServerFields {...server} />
        <Heading>Your data</Heading>
        {children}
        <Text variant="caption" className="mt-3" testID="settings-credit">
          Map data © OpenStreetMap contributors, under the Open Database
          License: openstreetmap.org/copyright
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
