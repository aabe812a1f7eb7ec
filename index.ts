import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhoneServices } from '@/services/phoneServices';

const services = createPhoneServices();

function Root() {
  return createElement(App, { services });
}

registerRootComponent(Root);
