import { buildInboxItem } from '../../../test/builders/buildInboxItem';
import { applyExpiry } from './itemTransitions';

it.each([
  ['queued', 'expired', 'unconfirmed'],
  ['sent', 'approved', 'unconfirmed'],
  ['confirmed', 'approved', 'confirmed'],
])('at expiry, a %s approval is %s and %s', (delivery, expectedStatus, expectedDelivery) => {
  const item = buildInboxItem({ status: 'approved', decision: { delivery } });

  expect(applyExpiry(item)).toMatchObject({
    status: expectedStatus,
    decision: { delivery: expectedDelivery },
  });
});
