import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';

import { Root } from '@/shell/Root';

import { DemoSignInButton } from './client/DemoSignInButton';
import { createDevelopmentServices } from './client/services';

const pendingServices = createDevelopmentServices();

function DevelopmentRoot() {
  const services = use(pendingServices);
  return (
    <>
      <Root services={services} />
      <DemoSignInButton services={services} />
    </>
  );
}

registerRootComponent(DevelopmentRoot);
