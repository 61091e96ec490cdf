import type {ChildProcess} from 'node:child_process';

type Message =
  | {type: 'call'; id: number; method: string; argument: unknown}
  | {type: 'result'; id: number; value: unknown}
  | {type: 'error'; id: number; message: string};

export type RpcMethods = Record<string, (argument: never) => Promise<unknown>>;

export type CallRemote<Methods extends RpcMethods> = <
  Name extends keyof Methods & string,
>(
  method: Name,
  ...args: Parameters<Methods[Name]>
) => ReturnType<Methods[Name]>;

/** Serves `methods` over an IPC channel, and returns the function that calls the other process's. */
export function connectRpc<RemoteMethods extends RpcMethods>(
  channel: NodeJS.EventEmitter & Partial<Pick<ChildProcess, 'send'>>,
  methods: RpcMethods,
): CallRemote<RemoteMethods> {
  const pendingCalls = new Map<
    number,
    {resolve(value: unknown): void; reject(error: Error): void}
  >();
  let callCount = 0;

  function sendMessage(message: Message): void {
    // A failed send means that the other process has ended, which `disconnect` reports.
    channel.send?.(message, () => undefined);
  }

  channel.on('message', (message: Message) => {
    const {id} = message;
    if (message.type === 'call') {
      methods[message.method]?.(message.argument as never).then(
        value => sendMessage({type: 'result', id, value}),
        (error: Error) =>
          sendMessage({type: 'error', id, message: error.message}),
      );
      return;
    }
    const call = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (message.type === 'result') {
      call?.resolve(message.value);
    } else {
      call?.reject(new Error(message.message));
    }
  });
  channel.on('disconnect', () =>
    pendingCalls.forEach(call =>
      call.reject(new Error('The IPC channel closed')),
    ),
  );

  function callRemote(method: string, argument: unknown): unknown {
    const id = callCount++;
    sendMessage({type: 'call', id, method, argument});
    return new Promise((resolve, reject) =>
      pendingCalls.set(id, {resolve, reject}),
    );
  }
  return callRemote as CallRemote<RemoteMethods>;
}
