// The PushService that ships. With no vendor, its messages come over our own socket, so a closed
// app hears nothing until its next contact.

export function createSocketPush ({ device, live }) {
  async function register () {
    return `socket:${device.newId()}`
  }

  function onMessage (handler) {
    return live.subscribe(async (event) => {
      if (event.kind === 'shareReceived') await handler(event)
      // A share may have arrived while there was no socket.
      if (event.kind === 'ready') await handler({ kind: 'shareReceived' })
    })
  }

  return { register, onMessage }
}
