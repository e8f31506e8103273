import {createFakeTransport} from '@dev/testing/createFakeTransport';

export function buildAlert(fields = {}) {
  return {
    id: 'alert-1',
    userId: 'maria',
    kind: 'mention',
    refId: 'message-1',
    read: false,
    createdAt: '2027-01-06T14:00:00Z',
    title: 'Luis Ortega in dispatch',
    body: '@Maria call me',
    conversationId: 'dispatch',
    parentId: null,
    escalationState: null,
    deepLinkUrl: 'outgate://conversations/dispatch?messageId=message-1',
    ...fields,
  };
}

/** Returns a transport that serves `alerts` and stores reads. */
export function createAlertServer(initialAlerts = []) {
  const transport = createFakeTransport();
  let alerts = initialAlerts;

  function markRead(isMatch) {
    alerts = alerts.map(alert => (isMatch(alert) ? {...alert, read: true} : alert));
  }

  transport.setHandler('GET /alerts', ({params}) => ({
    items: alerts.filter(alert => !params.kind || alert.kind === params.kind),
    nextCursor: null,
    unreadCount: alerts.filter(alert => !alert.read).length,
  }));
  transport.setHandler('POST /alerts/read', ({body}) =>
    markRead(alert => body.alertIds.includes(alert.id)),
  );
  transport.setHandler('POST /alerts/read-all', () => markRead(() => true));
  return transport;
}
