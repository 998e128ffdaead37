import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '~/components/AppRoot';
import { createPhoneServices } from '~/lib/services/phone/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(AppRoot, { services }));
