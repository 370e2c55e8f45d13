import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createPhoneServices } from '@/services/phone';
import { readFirebaseOptions } from '@/services/phone/configuration';
import { Root } from '@/shell/Root';

void preventAutoHideAsync();

const services = createPhoneServices(readFirebaseOptions());

registerRootComponent(() => <Root services={services} />);
