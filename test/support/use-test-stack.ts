import { getAdminEnvironment } from '../../dev/stack/config';
import { stackConfig } from './stack-config';

// Imported for this effect: the Admin SDK then talks to the test stack's emulators.
Object.assign(process.env, getAdminEnvironment(stackConfig));
