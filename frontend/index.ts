import { registerRootComponent } from 'expo';

import { createPhoneRoot } from '@/platform/core/createPhoneRoot';
import { createPhoneAdapters } from '@/platform/createPhoneAdapters';
import { createServices } from '@/services/createServices';

// Created outside React: Android can destroy the activity while a walk goes on.
const services = createPhoneAdapters().then(createServices);

registerRootComponent(createPhoneRoot(services));
