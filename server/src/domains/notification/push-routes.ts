import type { AppContext } from '../../core/context.ts';
import { ApiError } from '../../core/errors.ts';
import type { Router } from '../../core/routing.ts';
import { registerDevice } from './feed-service.ts';
import { PushHub } from './push-hub.ts';
import { deviceSchema, socketMessageSchema } from './schemas.ts';

export function registerPushRoutes(router: Router, context: AppContext): void {
  const hub = new PushHub(context);
  router.addHook('preClose', () => hub.terminateSockets());
  router.addHook('onClose', () => hub.stopListening());

  router.route({
    method: 'GET',
    url: '/push',
    schema: {
      operationId: 'openPushSocket',
      description:
        'A WebSocket of the messages below. A client that cannot set headers offers the subprotocols `bearer` and its access token.',
      response: { 200: socketMessageSchema },
    },
    wsHandler: (socket, { actor }) => hub.addSocket(socket, actor),
    handler: () => {
      throw new ApiError('invalid_input', 'Expected a WebSocket upgrade');
    },
  });

  router.post(
    '/devices',
    {
      schema: {
        operationId: 'registerDevice',
        body: deviceSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ actor, body }) => registerDevice(context, actor, body),
  );
}
