import path from 'node:path';
import { createStackConfig } from '../../dev/stack/config';

const portOffset = Number(process.env.TEST_PORT_OFFSET ?? 10_000);

/** Two apart, since the base ports include 8080 and 8081. */
export const SECOND_PORT_OFFSET = portOffset + 2;

/** Its own ports and project, so that tests run beside `npm run dev` without touching its data. */
export const stackConfig = createStackConfig({
  projectId: `demo-calebasse-${portOffset}`,
  directory: `test/.output/${portOffset}`,
  portOffset,
});

export const WEB_EXPORT_DIRECTORY = path.join(stackConfig.directory, 'web');
