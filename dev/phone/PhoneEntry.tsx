import { use, type ReactNode } from 'react';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/device/createDeviceServices';
import type { Services } from '../../src/services/Services';
import { FakeStructuringService } from '../FakeStructuringService';
import { seedNewInstall } from '../sample/seedNewInstall';

const structuring = new FakeStructuringService();

// Its own storage name keeps this entry away from real records on the same phone.
const services: Services = {
  ...createDeviceServices('development'),
  createStructuringService: () => structuring,
};
const seeding = seedNewInstall(services);

export default function PhoneEntry(): ReactNode {
  use(seeding);
  return <App services={services} />;
}
