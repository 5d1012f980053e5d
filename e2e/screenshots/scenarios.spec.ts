import { SCENARIOS } from './scenarios';
import { SCREENS, type ScreenName } from './screens';
import { captureVariants } from './support/capture';
import { waitUntilLoaded } from './support/display';
import { test } from './support/fixtures';
import { runSteps } from './support/steps';
import { getVisibleText } from '../support/navigation';
import { waitUntilSimulatorConnected } from '../support/simulator';

const REFUSED_PERMISSIONS = {
  permissions: {
    notifications: 'denied',
    camera: 'denied',
    microphone: 'denied',
    contacts: 'denied',
  },
};

for (const [screenName, screen] of Object.entries(SCREENS)) {
  for (const [stateName, scenario] of Object.entries(SCENARIOS[screenName as ScreenName] ?? {})) {
    test(`${screenName}: ${stateName}`, async ({
      owner,
      phone,
      newFamily,
      openScreen,
      openSimulator,
    }) => {
      const storage = scenario.hasRefusedPermissions ? REFUSED_PERMISSIONS : screen.storage;
      await scenario.arrange?.(owner, phone);
      if (scenario.hasSimulatorPage) await waitUntilSimulatorConnected(await openSimulator(phone));
      const page = await openScreen({ ...screen, storage }, newFamily);
      await waitUntilLoaded(page);
      await scenario.editConcurrently?.(owner, phone);
      await runSteps(page, scenario.steps ?? [], newFamily);
      const expectedElement = getVisibleText(page, scenario.expectedText).first();
      await expectedElement.scrollIntoViewIfNeeded();
      await captureVariants(page, `${screenName}/${stateName}`, expectedElement);
    });
  }
}
