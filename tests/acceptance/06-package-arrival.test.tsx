import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { createPollingPushGateway } from '../../dev/push/polling-push-gateway';
import { createResidentWithHome, office, PHOTO_BASE64, waitUntil } from '../support';
import { waitForPushToken } from '../support/notifications';
import { createPhone, launchAs, pressControl } from '../support/phone';

test('a package arrives as a push that opens its photo and QR, and moves to Collected once scanned', async () => {
  const resident = await createResidentWithHome();
  const phone = await launchAs(resident, createPhone({ createPushGateway: createPollingPushGateway }));
  await waitForPushToken(resident.userId);

  const { pickupToken } = await office.logPackage({
    unitId: resident.unitId,
    carrier: 'Kerry Express',
    photos: [PHOTO_BASE64],
  });
  const alert = await waitUntil(() => phone.push.listAlerts()[0]);
  expect(alert).toMatchObject({
    title: 'A package has arrived',
    body: 'Delivered by Kerry Express\nSuan Rim Nam · A-1203',
  });

  await phone.push.tap(alert.payload);
  expect(await screen.findByRole('heading', { name: 'Kerry Express' })).toBeOnTheScreen();
  expect(await screen.findByTestId('media-image')).toBeOnTheScreen();

  await pressControl('Show QR');
  await screen.findByRole('img', { name: 'Pickup QR code' });
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(pickupToken);

  await office.collectPackage({ pickupToken });
  await screen.findByText('Package collected');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl(/^Packages/, 'tab');
  expect(await screen.findByText('No packages waiting')).toBeOnTheScreen();
  await pressControl('Collected', 'tab');
  expect(await screen.findByText('Kerry Express')).toBeOnTheScreen();
});
