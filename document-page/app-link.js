// The page's two-way link to the app. Messages are JSON objects with a `kind`.

const handlers = new Map()

export function tellApp (message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message))
}

export function onAppMessage (kind, handler) {
  handlers.set(kind, handler)
}

function receive (event) {
  const message = JSON.parse(event.data)
  handlers.get(message.kind)?.(message)
}

// iOS delivers to the window and Android to the document.
window.addEventListener('message', receive)
document.addEventListener('message', receive)
